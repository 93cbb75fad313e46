import type { ReactElement } from "react";
import { View } from "react-native";

/** React Native Web's Switch contains an input, which may not be nested in another control. */
export function SwitchIndicator({ isChecked }: { readonly isChecked: boolean }): ReactElement {
  return (
    <View className={`w-12 rounded-full p-1 ${isChecked ? "bg-accent" : "bg-control"}`}>
      <View
        className={`size-5 rounded-full bg-on-fill motion-safe:transition-[margin] motion-safe:duration-160 ${isChecked ? "ms-5" : "ms-0"}`}
      />
    </View>
  );
}
