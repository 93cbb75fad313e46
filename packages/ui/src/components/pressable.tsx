import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from "react-native";

import { getPlatformProps } from "../internal/pressable-props";

const getPressableClasses = tva({
  base: "min-h-12 min-w-12 active:bg-pressed web:outline-accent-text web:focus-visible:outline-2 web:focus-visible:-outline-offset-2",
  variants: { isDimmed: { true: "opacity-50" } },
});

export interface PressStateProps {
  /** Dimmed, and ignores presses. */
  readonly isDisabled?: boolean;
  /** Looks disabled but still calls `onPress`, so that the handler can explain why (offline). */
  readonly isUnavailable?: boolean;
  /** Ignores presses and keeps keyboard focus. */
  readonly isBusy?: boolean;
}

interface PressableProps
  extends PressStateProps, Omit<NativePressableProps, "disabled" | "onPress" | "style"> {
  readonly onPress: () => void;
}

/** The base of every control: a 48-point target with a pressed state and a focus ring. */
export function Pressable({
  role = "button",
  isDisabled = false,
  isUnavailable = false,
  isBusy = false,
  onPress,
  className,
  ...props
}: PressableProps): ReactElement {
  const isDimmed = isDisabled || isUnavailable;

  function handlePress(): void {
    if (!isBusy) onPress();
  }

  return (
    <NativePressable
      {...props}
      {...getPlatformProps(isDimmed || isBusy)}
      role={role}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      className={getPressableClasses({ isDimmed, className })}
    />
  );
}
