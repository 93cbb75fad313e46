import type { ReactElement } from "react";
import { View } from "react-native";

import { FILL_CLASSES, TINT_CLASSES } from "../internal/tones";
import type { Tone } from "../theme/colors";
import { useHasLargeText } from "../theme/layout";
import { Icon } from "./icon";
import { Text } from "./text";

type StepState = "done" | "current" | "upcoming";

interface StepTrackProps {
  /** The name for screen readers. */
  readonly label: string;
  /** One short name per step. */
  readonly steps: readonly string[];
  readonly currentIndex: number;
  /** Marks the current step as done, for a process that has ended. */
  readonly isComplete?: boolean;
  readonly tone?: Tone;
}

/** With large text only the current step shows its name, because a row of names would not fit. */
export function StepTrack({
  label,
  steps,
  currentIndex,
  isComplete = false,
  tone = "accent",
}: StepTrackProps): ReactElement {
  const hasLargeText = useHasLargeText();

  function getStepState(index: number): StepState {
    if (index > currentIndex) return "upcoming";
    return index < currentIndex || isComplete ? "done" : "current";
  }

  /** Returns the classes of the line that leads to the step at `index`. */
  function getLineClasses(index: number): string {
    if (index === 0 || index === steps.length) return "flex-1";
    return `h-0.5 flex-1 ${index <= currentIndex ? FILL_CLASSES[tone] : "bg-border"}`;
  }

  return (
    <View className="gap-1">
      <View role="list" aria-label={label} className="flex-row">
        {steps.map((step, index) => (
          <View
            key={step}
            accessible
            role="listitem"
            aria-label={step}
            aria-current={index === currentIndex ? "step" : undefined}
            accessibilityState={{ selected: index === currentIndex }}
            className="flex-1 gap-1"
          >
            <View className="flex-row items-center">
              <View className={getLineClasses(index)} />
              <StepMarker state={getStepState(index)} tone={tone} />
              <View className={getLineClasses(index + 1)} />
            </View>
            {!hasLargeText && (
              <Text
                variant="badge"
                tone={index === currentIndex ? tone : "muted"}
                align="center"
                maxFontSizeMultiplier={1}
              >
                {step}
              </Text>
            )}
          </View>
        ))}
      </View>
      {hasLargeText && (
        <Text aria-hidden variant="badge" tone={tone} align="center">
          {steps[currentIndex]}
        </Text>
      )}
    </View>
  );
}

function StepMarker({
  state,
  tone,
}: {
  readonly state: StepState;
  readonly tone: Tone;
}): ReactElement {
  const stateClasses = {
    done: TINT_CLASSES[tone],
    current: FILL_CLASSES[tone],
    upcoming: "border border-control",
  };
  return (
    <View className={`size-7 items-center justify-center rounded-full ${stateClasses[state]}`}>
      {state === "done" && <Icon name="check" size={16} tone={tone} />}
      {state === "current" && <View className="size-2.5 rounded-full bg-page" />}
    </View>
  );
}
