import type { Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";

interface RequesterLineProps {
  readonly usage: Usage;
  readonly trailing?: ReactNode;
}

export function RequesterLine({ usage, trailing }: RequesterLineProps): ReactElement {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={usage.requesterName} />
      <View className="flex-1">
        <Text variant="strong">{usage.requesterName}</Text>
        <Text variant="caption" tone="muted">
          {format.formatDateTime(usage.requestedAt)}
        </Text>
      </View>
      <View>{trailing}</View>
    </View>
  );
}
