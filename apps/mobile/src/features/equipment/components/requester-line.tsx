import type { Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { SplitRow } from "@ridgeboard/ui/components/split-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";

interface RequesterLineProps {
  readonly usage: Usage;
  readonly trailing?: ReactNode;
}

export function RequesterLine({ usage, trailing }: RequesterLineProps): ReactElement {
  return (
    <SplitRow trailing={trailing}>
      <Avatar name={usage.requesterName} />
      <View className="flex-1">
        <RequesterLabel usage={usage} />
      </View>
    </SplitRow>
  );
}

/** Who asked and when, without the avatar, for which a table cell has no room. */
export function RequesterLabel({ usage }: Pick<RequesterLineProps, "usage">): ReactElement {
  const format = useFormat();
  return (
    <>
      <Text variant="strong">{usage.requesterName}</Text>
      <Text variant="caption" tone="muted">
        {format.formatDateTime(usage.requestedAt)}
      </Text>
    </>
  );
}
