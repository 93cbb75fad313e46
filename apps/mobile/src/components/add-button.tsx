import type { ButtonProps } from "@ridgeboard/ui/components/button";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";

import { WriteButton, WriteIconButton } from "./write-button";

/** A header's add action: a plus on phones, and a labelled button on wide screens. */
export function AddButton(props: Pick<ButtonProps, "label" | "onPress">): ReactElement {
  return useIsWide() ? (
    <WriteButton {...props} icon="plus" className="mx-2" />
  ) : (
    <WriteIconButton {...props} icon="plus" tone="accent" />
  );
}
