import { isOverdue } from "@ridgeboard/domain/equipment/equipment-rules";
import type { Equipment, EquipmentCondition } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { CONDITION_BADGES, STATUS_TONES } from "../equipment-presentation";

export function ConditionBadge({
  condition,
}: {
  readonly condition: EquipmentCondition;
}): ReactElement {
  const { t } = useTranslation();
  return <Badge {...CONDITION_BADGES[condition]} label={t(`equipment.conditions.${condition}`)} />;
}

/** The status, and whether the equipment is overdue or requested. */
export function StatusBadges({ equipment }: { readonly equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, expectedReturn, openRequestCount, ownRequestId } = equipment;
  const requestLabel = ownRequestId
    ? t("equipment.requestedByYou")
    : t("equipment.requestCount", { count: openRequestCount });
  return (
    <>
      <Badge tone={STATUS_TONES[status]} label={t(`equipment.statuses.${status}`)} />
      {isOverdue(expectedReturn, format.getToday()) && (
        <Badge tone="danger" icon="clock" label={t("equipment.usageStates.overdue")} />
      )}
      {openRequestCount > 0 && <Badge tone="warning" icon="inbox" label={requestLabel} />}
    </>
  );
}
