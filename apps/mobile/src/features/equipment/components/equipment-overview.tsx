import { isOverdue } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Card } from "@ridgeboard/ui/components/card";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import { Divider } from "@ridgeboard/ui/components/divider";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { ConditionBadge, StatusBadges } from "./equipment-badges";
import { EquipmentHeading } from "./equipment-heading";

export function EquipmentOverview({ equipment }: { readonly equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const groupClasses = isWide ? "flex-1 gap-3" : "gap-3";
  const { holderName, expectedReturn } = equipment;
  const otherRequestCount = equipment.openRequestCount - 1;
  return (
    <>
      <Card
        role="group"
        aria-label={equipment.name}
        className={isWide ? "flex-row gap-6" : "gap-3"}
      >
        <View className={groupClasses}>
          <EquipmentHeading equipment={equipment} />
          <View className="flex-row flex-wrap gap-1">
            <StatusBadges equipment={equipment} />
          </View>
        </View>
        {!isWide && <Divider />}
        <View className={groupClasses}>
          {holderName !== null && (
            <DetailRow label={t("equipment.fields.holder")} value={holderName} />
          )}
          {expectedReturn !== null && (
            <DetailRow
              label={t("equipment.fields.dueBack")}
              value={format.formatCalendarDate(expectedReturn)}
              tone={isOverdue(expectedReturn, format.getToday()) ? "danger" : "neutral"}
            />
          )}
          <DetailRow
            label={t("equipment.fields.condition")}
            value={<ConditionBadge condition={equipment.condition} />}
          />
          <DetailRow label={t("common.fields.warehouse")} value={equipment.warehouseName} />
        </View>
      </Card>
      {equipment.ownRequestId !== null && (
        <Banner
          tone="accent"
          icon="clock"
          title={t("equipment.checkout.pendingTitle")}
          message={
            otherRequestCount > 0
              ? t("equipment.checkout.othersWaiting", { count: otherRequestCount })
              : t("equipment.checkout.pendingMessage")
          }
        />
      )}
    </>
  );
}
