import type { CheckoutRequest, Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Card } from "@ridgeboard/ui/components/card";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RequestActions } from "./request-actions";
import { OtherRequestsWarning } from "./request-card";
import { RequesterLine } from "./requester-line";
import { CheckoutDetails, ReturnDetails, UsageOutcome, UsageStateBadge } from "./usage-details";

interface UsageCardProps {
  readonly usage: Usage;
  /** Adds Decline and Approve. */
  readonly request: CheckoutRequest | null;
}

export function UsageCard({ usage, request }: UsageCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={usage.requesterName} className="gap-3">
      <RequesterLine usage={usage} trailing={<UsageStateBadge usage={usage} />} />
      {usage.state !== "declined" && (
        <View className="flex-row gap-3">
          <View className="flex-1 gap-1">
            <Text variant="label">{t("equipment.history.checkout")}</Text>
            <CheckoutDetails usage={usage} />
          </View>
          <View className="flex-1 gap-1">
            <Text variant="label">{t("equipment.history.return")}</Text>
            <ReturnDetails usage={usage} />
          </View>
        </View>
      )}
      <UsageOutcome usage={usage} />
      {request && (
        <>
          <OtherRequestsWarning request={request} />
          <RequestActions request={request} />
        </>
      )}
    </Card>
  );
}
