import type { CheckoutRequest } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Card } from "@ridgeboard/ui/components/card";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { RequestActions } from "./request-actions";
import { RequesterLine } from "./requester-line";

interface RequestProps {
  readonly request: CheckoutRequest;
}

export function RequestCard({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card role="group" aria-label={request.equipmentName} className="gap-3">
      <RequestedEquipment request={request} />
      <RequesterLine usage={request} />
      <DetailRow
        label={t("equipment.fields.dueBack")}
        value={format.formatCalendarDate(request.expectedReturn)}
      />
      <OtherRequestsWarning request={request} />
      <RequestActions request={request} />
    </Card>
  );
}

export function RequestedEquipment({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="rowTitle">{request.equipmentName}</Text>
        <Text variant="caption" tone="muted">
          {t("equipment.serialValue", { serial: request.equipmentSerial })}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        tone="muted"
        label={t("equipment.requests.open", { name: request.equipmentName })}
        onPress={() => router.push(`/equipment/${request.equipmentId}`)}
      />
    </View>
  );
}

export function OtherRequestsWarning({ request }: RequestProps): ReactElement | null {
  const { t } = useTranslation();
  const otherRequestCount = request.openRequestCount - 1;
  if (otherRequestCount <= 0) return null;
  return (
    <Text variant="caption" tone="warning">
      {t("equipment.requests.declinesOthers", { count: otherRequestCount })}
    </Text>
  );
}
