import type { CheckoutRequest } from "@ridgeboard/domain/equipment/equipment-schemas";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { RequestActions } from "./request-actions";
import { OtherRequestsWarning, RequestedEquipment } from "./request-card";
import { RequesterLabel } from "./requester-line";

export function useRequestColumns(): Column<CheckoutRequest>[] {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();

  return [
    {
      key: "equipment",
      title: t("common.navigation.equipment"),
      flex: 3,
      isSortable: true,
      render: (request) => (
        <View className="py-1">
          <RequestedEquipment request={request} />
          <OtherRequestsWarning request={request} />
        </View>
      ),
    },
    {
      key: "requestedAt",
      title: t("equipment.fields.request"),
      flex: 2,
      isSortable: true,
      render: (request) => <RequesterLabel usage={request} />,
    },
    {
      key: "expectedReturn",
      title: t("equipment.fields.dueBack"),
      flex: 1.2,
      isSortable: true,
      render: ({ expectedReturn }) => formatCalendarDate(expectedReturn),
    },
    {
      key: "decision",
      title: t("equipment.fields.decision"),
      flex: 2.2,
      align: "end",
      render: (request) => <RequestActions request={request} />,
    },
  ];
}
