import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "../theme/colors";
import { Avatar } from "./avatar";
import { Text } from "./text";

interface TimelineItemProps {
  /** The person whose initials mark the entry. */
  readonly actorName: string;
  readonly message: string;
  /** The formatted time. */
  readonly time: string;
  readonly tone?: Tone;
  /** Omits the line to the next entry. */
  readonly isLast?: boolean;
  /** Details under the time, such as notes or photos. */
  readonly children?: ReactNode;
}

/** An entry of a history. Stack entries without a gap, so that their lines connect. */
export function TimelineItem({
  actorName,
  message,
  time,
  tone,
  isLast = false,
  children,
}: TimelineItemProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <Avatar name={actorName} size="small" tone={tone} />
        {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-border" />}
      </View>
      <View className={isLast ? "flex-1 pt-1" : "flex-1 pb-4 pt-1"}>
        <Text>{message}</Text>
        <Text variant="caption" tone="muted">
          {time}
        </Text>
        {children ? <View className="mt-2 gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
