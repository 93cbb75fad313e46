import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useHasLargeText } from "../theme/layout";

interface SplitRowProps {
  /** A Badge or a button. */
  readonly trailing: ReactNode;
  readonly children: ReactNode;
}

/** A row with a part at its end. With large text that part moves under the rest. */
export function SplitRow({ trailing, children }: SplitRowProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View className={hasLargeText ? "items-start gap-1" : "flex-row items-center gap-2"}>
      <View className={`flex-row items-center gap-3 ${hasLargeText ? "w-full" : "flex-1"}`}>
        {children}
      </View>
      {trailing}
    </View>
  );
}
