import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface SectionProps {
  readonly title: string;
  readonly description?: string;
  /** A ghost Button or an IconButton at the end of the title line. */
  readonly action?: ReactNode;
  readonly children: ReactNode;
}

/** A titled part of a page, with its children 8 apart. */
export function Section({ title, description, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="title">{title}</Text>
        {action ? <View className="-my-2 max-w-full flex-row items-center">{action}</View> : null}
      </View>
      {description ? (
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
