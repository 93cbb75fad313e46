import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./card";
import { Divider } from "./divider";
import { Text } from "./text";

interface SettingsGroupProps {
  readonly title?: string;
  /** SettingsRows. A divider separates each direct child from the next. */
  readonly children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" aria-level={2} variant="label" tone="muted" className="px-1">
          {title}
        </Text>
      ) : null}
      <Card className="gap-0 overflow-hidden p-0">
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
