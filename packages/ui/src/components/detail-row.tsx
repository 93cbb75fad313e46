import type { ReactElement } from "react";
import { View } from "react-native";

import { useHasLargeText } from "../theme/layout";
import { Text, type TextTone } from "./text";

interface DetailRowProps {
  readonly label: string;
  /** Formatted text, or an element such as a Badge. */
  readonly value: string | ReactElement;
  readonly tone?: TextTone;
}

export function DetailRow({ label, value, tone }: DetailRowProps): ReactElement {
  const hasLargeText = useHasLargeText();

  // With large text, a value that does not fit beside the whole label moves under it.
  return (
    <View
      className={`flex-row items-start justify-between gap-x-4 ${hasLargeText ? "flex-wrap" : ""}`}
    >
      <Text tone="muted" className={hasLargeText ? undefined : "max-w-[50%] shrink-0"}>
        {label}
      </Text>
      {typeof value === "string" ? (
        <Text
          variant="strong"
          tone={tone}
          align={hasLargeText ? "start" : "end"}
          isTabular
          selectable
        >
          {value}
        </Text>
      ) : (
        <View className="shrink">{value}</View>
      )}
    </View>
  );
}
