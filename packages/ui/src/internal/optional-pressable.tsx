import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { Pressable, type PressStateProps } from "../components/pressable";

export interface OptionalPressableProps
  extends PressStateProps, Pick<ViewProps, "aria-label" | "children" | "className" | "role"> {
  readonly onPress?: () => void;
}

/** Renders a Pressable when `onPress` is set, and a plain View otherwise. */
export function OptionalPressable({
  onPress,
  isBusy,
  isDisabled,
  isUnavailable,
  ...props
}: OptionalPressableProps): ReactElement {
  if (onPress === undefined) return <View {...props} />;
  return (
    <Pressable
      {...props}
      onPress={onPress}
      isBusy={isBusy}
      isDisabled={isDisabled}
      isUnavailable={isUnavailable}
    />
  );
}
