import { Button, type ButtonProps } from "@ridgeboard/ui/components/button";
import { IconButton, type IconButtonProps } from "@ridgeboard/ui/components/icon-button";
import type { ReactElement } from "react";

import { useWriteGuard } from "../api/use-write-guard";

/** A button that starts a write. Offline it looks disabled and explains why with a toast. */
export function WriteButton({ onPress, ...props }: ButtonProps): ReactElement {
  const { getWriteProps } = useWriteGuard();
  return <Button {...props} {...getWriteProps(onPress)} />;
}

export function WriteIconButton({ onPress, ...props }: IconButtonProps): ReactElement {
  const { getWriteProps } = useWriteGuard();
  return <IconButton {...props} {...getWriteProps(onPress)} />;
}
