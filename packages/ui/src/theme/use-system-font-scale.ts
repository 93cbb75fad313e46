import { useWindowDimensions } from "react-native";

/** Returns the text size that the user chose in the phone's settings, where 1 is the default. */
export function useSystemFontScale(): number {
  return useWindowDimensions().fontScale;
}
