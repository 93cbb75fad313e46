import type { MaintenanceEntry } from "@ridgeboard/domain/equipment/equipment-schemas";
import type { IconName } from "@ridgeboard/ui/components/icon";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { Tone } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { ConditionBadge } from "./equipment-badges";

const ENTRY_ICONS: Readonly<Record<MaintenanceEntry["kind"], { icon: IconName; tone: Tone }>> = {
  started: { icon: "tool", tone: "warning" },
  returned_damaged: { icon: "alert-triangle", tone: "danger" },
  finished: { icon: "check", tone: "success" },
};

export function MaintenanceCard({ entry }: { readonly entry: MaintenanceEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      leading={<IconTile {...ENTRY_ICONS[entry.kind]} />}
      title={t(`equipment.maintenance.kinds.${entry.kind}`)}
      subtitle={t("common.byline", {
        name: entry.actorName,
        time: format.formatDateTime(entry.at),
      })}
      badges={<ConditionBadge condition={entry.condition} />}
    >
      {entry.notes !== "" && <Text selectable>{entry.notes}</Text>}
    </ListRow>
  );
}
