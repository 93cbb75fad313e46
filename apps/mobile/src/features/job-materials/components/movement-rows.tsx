import type { Movement } from "@ridgeboard/domain/movements/movement-schemas";
import { multiplyDecimals, negateDecimal } from "@ridgeboard/domain/numbers/decimal";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import { useHasMinWidth } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";

/** A narrower window has no room beside the sidebar for the secondary columns. */
const ALL_COLUMNS_MIN_WIDTH = 1280;
const SECONDARY_COLUMN_KEYS = ["warehouse", "performer", "unitPrice"];

interface MovementCardProps {
  readonly movement: Movement;
  /** For a list that spans several jobs. */
  readonly jobTitle?: string;
  readonly onPress?: () => void;
}

export function MovementCard({ movement, jobTitle, onPress }: MovementCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatQuantity } = useFormat();
  return (
    <ListRow
      title={movement.materialName}
      subtitle={t("common.byline", {
        name: movement.performerName,
        time: formatDateTime(movement.at),
      })}
      value={formatMoney(computeCostChange(movement))}
      badges={
        <>
          <MovementTypeBadge movement={movement} />
          <Badge label={movement.warehouseName} />
        </>
      }
      onPress={onPress}
    >
      {jobTitle !== undefined && <Text tone="accent">{jobTitle}</Text>}
      <Text variant="label" isTabular>
        {t("movements.log.quantityAtPrice", {
          quantity: formatQuantity(movement.quantity, movement.unit),
          price: formatMoney(movement.unitPrice),
        })}
      </Text>
    </ListRow>
  );
}

export function useMovementColumns(): Column<Movement>[] {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatMoney, formatQuantity } = useFormat();
  const showsAllColumns = useHasMinWidth(ALL_COLUMNS_MIN_WIDTH);
  const columns: Column<Movement>[] = [
    {
      key: "material",
      title: t("movements.log.material"),
      flex: 2.2,
      render: (row) => <Text variant="strong">{row.materialName}</Text>,
    },
    {
      key: "type",
      title: t("movements.log.type"),
      flex: 1,
      render: (row) => <MovementTypeBadge movement={row} />,
    },
    {
      key: "warehouse",
      title: t("common.fields.warehouse"),
      flex: 1.2,
      render: (row) => row.warehouseName,
    },
    {
      key: "performer",
      title: t("movements.log.who"),
      flex: 1.3,
      render: (row) => row.performerName,
    },
    {
      key: "at",
      title: t("movements.log.when"),
      flex: 1.3,
      render: (row) => (
        <>
          <Text isTabular>{formatDate(row.at)}</Text>
          <Text variant="caption" tone="muted" isTabular>
            {formatTime(row.at)}
          </Text>
        </>
      ),
    },
    {
      key: "quantity",
      title: t("inventory.quantity"),
      align: "end",
      flex: 1.1,
      render: (row) => formatQuantity(row.quantity, row.unit),
    },
    {
      key: "unitPrice",
      title: t("inventory.unitPrice"),
      align: "end",
      width: 116,
      render: (row) => formatMoney(row.unitPrice),
    },
    {
      key: "cost",
      title: t("movements.log.cost"),
      align: "end",
      width: 128,
      render: (row) => formatMoney(computeCostChange(row)),
    },
  ];
  if (showsAllColumns) return columns;
  return columns.filter(({ key }) => !SECONDARY_COLUMN_KEYS.includes(key));
}

function MovementTypeBadge({ movement: { type } }: MovementCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone={type === "pull" ? "accent" : "success"} label={t(`movements.log.types.${type}`)} />
  );
}

function computeCostChange({ type, quantity, unitPrice }: Movement): string {
  const amount = multiplyDecimals(quantity, unitPrice);
  return type === "pull" ? amount : negateDecimal(amount);
}
