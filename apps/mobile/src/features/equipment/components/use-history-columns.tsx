import type {
  CheckoutRequest,
  MaintenanceEntry,
  Usage,
} from "@ridgeboard/domain/equipment/equipment-schemas";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { Text } from "@ridgeboard/ui/components/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { ConditionBadge } from "./equipment-badges";
import { RequestActions } from "./request-actions";
import { OtherRequestsWarning } from "./request-card";
import { RequesterLabel } from "./requester-line";
import { CheckoutDetails, ReturnDetails, UsageOutcome, UsageStateBadge } from "./usage-details";

export function useUsageColumns(
  getApprovableRequest: (usage: Usage) => CheckoutRequest | null,
): Column<Usage>[] {
  const { t } = useTranslation();
  return [
    {
      key: "request",
      title: t("equipment.fields.request"),
      flex: 0.8,
      render: (usage) => <RequesterLabel usage={usage} />,
    },
    {
      key: "checkout",
      title: t("equipment.history.checkout"),
      render: (usage) => usage.state !== "declined" && <CheckoutDetails usage={usage} />,
    },
    {
      key: "return",
      title: t("equipment.history.return"),
      render: (usage) => usage.state !== "declined" && <ReturnDetails usage={usage} />,
    },
    {
      key: "state",
      title: t("common.fields.status"),
      width: 256,
      render: (usage) => {
        const request = getApprovableRequest(usage);
        return request ? (
          <View className="gap-1 py-1">
            <View className="self-start">
              <RequestActions request={request} />
            </View>
            <OtherRequestsWarning request={request} />
          </View>
        ) : (
          <View className="gap-1 py-1">
            <UsageStateBadge usage={usage} />
            <UsageOutcome usage={usage} />
          </View>
        );
      },
    },
  ];
}

export function useMaintenanceColumns(): Column<MaintenanceEntry>[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return [
    {
      key: "kind",
      title: t("equipment.history.columns.kind"),
      render: ({ kind }) => t(`equipment.maintenance.kinds.${kind}`),
    },
    {
      key: "notes",
      title: t("equipment.history.columns.notes"),
      flex: 1.8,
      render: ({ notes }) => <Text selectable>{notes}</Text>,
    },
    {
      key: "condition",
      title: t("equipment.fields.condition"),
      width: 116,
      render: ({ condition }) => <ConditionBadge condition={condition} />,
    },
    {
      key: "actor",
      title: t("equipment.history.columns.actor"),
      flex: 0.8,
      render: ({ actorName }) => actorName,
    },
    {
      key: "at",
      title: t("equipment.history.columns.at"),
      flex: 1.3,
      render: ({ at }) => formatDateTime(at),
    },
  ];
}
