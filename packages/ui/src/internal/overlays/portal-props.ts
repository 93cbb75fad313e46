import type { ReactNode } from "react";

export interface PortalProps {
  readonly label: string;
  readonly isTopmost: boolean;
  /** Called for Escape and for Android's back button, on the topmost overlay only. */
  readonly onRequestClose: () => void;
  readonly children: ReactNode;
}
