import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useLabels } from "../internal/labels";

interface SpinnerProps {
  readonly size?: "small" | "large";
  readonly tone?: "accent" | "onFill";
  /** Hides it from screen readers, inside a control that reports its own busy state. */
  readonly isDecorative?: boolean;
}

export function Spinner({
  size = "small",
  tone = "accent",
  isDecorative = false,
}: SpinnerProps): ReactElement {
  const labels = useLabels();
  return (
    <ActivityIndicator
      aria-label={labels.loading}
      aria-hidden={isDecorative}
      size={size}
      colorClassName={tone === "onFill" ? "accent-on-fill" : "accent-accent-text"}
    />
  );
}
