import { Platform, type PressableProps } from "react-native";

/** Returns the props that announce a control as disabled while it still receives presses. */
export function getPlatformProps(isAnnouncedDisabled: boolean): PressableProps {
  // Android stops delivering touches to a view whose accessibility state is disabled.
  return Platform.OS === "ios" ? { "aria-disabled": isAnnouncedDisabled } : {};
}
