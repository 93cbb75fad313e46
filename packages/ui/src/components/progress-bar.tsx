import type { ReactElement } from "react";
import { View } from "react-native";

import { FILL_CLASSES } from "../internal/tones";
import type { Tone } from "../theme/colors";

interface ProgressBarProps {
  /** The name for screen readers. */
  readonly label: string;
  /** From 0 to 1. Other values are clamped, and NaN counts as 0. */
  readonly ratio: number;
  readonly tone?: Tone;
}

export function ProgressBar({ label, ratio, tone = "accent" }: ProgressBarProps): ReactElement {
  const percent = Number.isNaN(ratio) ? 0 : Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-border"
    >
      <View
        className={`h-full rounded-full ${FILL_CLASSES[tone]}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
