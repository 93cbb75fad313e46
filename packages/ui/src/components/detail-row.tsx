import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextTone } from "./text";

interface DetailRowProps {
  readonly label: string;
  /** Formatted text, or an element such as a Badge. */
  readonly value: string | ReactElement;
  readonly tone?: TextTone;
}

export function DetailRow({ label, value, tone }: DetailRowProps): ReactElement {
  return (
    <View className="flex-row items-start justify-between gap-4">
      <Text tone="muted" className="max-w-[50%] shrink-0">
        {label}
      </Text>
      {typeof value === "string" ? (
        <Text variant="strong" tone={tone} align="end" isTabular selectable>
          {value}
        </Text>
      ) : (
        <View className="shrink">{value}</View>
      )}
    </View>
  );
}
