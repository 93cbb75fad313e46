import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextTone } from "../components/text";

interface RowLabelProps {
  readonly label: string;
  readonly description?: string;
  readonly tone?: TextTone;
}

/** Sized by its content: on phones, `flex-1` has no width inside a row that is itself unsized. */
export function RowLabel({ label, description, tone }: RowLabelProps): ReactElement {
  return (
    <View className="shrink">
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
