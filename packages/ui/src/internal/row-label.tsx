import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextTone } from "../components/text";

interface RowLabelProps {
  readonly label: string;
  readonly description?: string;
  readonly tone?: TextTone;
}

export function RowLabel({ label, description, tone }: RowLabelProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="strong" tone={tone}>
        {label}
      </Text>
      {description ? (
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
