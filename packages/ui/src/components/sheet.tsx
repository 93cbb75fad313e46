import type { ReactElement } from "react";

import { BottomSheet } from "../internal/overlays/bottom-sheet";
import { useIsWide } from "../theme/layout";
import { Dialog, type DialogProps } from "./dialog";

export type SheetProps = DialogProps;

/** A bottom sheet on narrow screens and a Dialog from 900 points wide. */
export function Sheet({ isOpen = true, ...props }: SheetProps): ReactElement | null {
  const isWide = useIsWide();
  if (!isOpen) return null;
  return isWide ? <Dialog {...props} /> : <BottomSheet {...props} />;
}
