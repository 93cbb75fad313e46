import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { Movement } from "@ridgeboard/domain/movements/movement-schemas";
import { multiplyDecimals, negateDecimal } from "@ridgeboard/domain/numbers/decimal";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiList } from "../../api/use-api-list";
import { JobUnavailable } from "../../components/job-unavailable";
import { PagedList } from "../../components/paged-list";
import { useFormat } from "../../i18n/use-format";
import { ScreenHeader } from "../../navigation/screen-header";

export function MovementLogScreen({ jobId }: { readonly jobId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatQuantity } = useFormat();
  const list = useApiList(movementRoutes.listMovements, { params: { id: jobId }, query: {} });

  function renderType({ type }: Movement): ReactElement {
    return (
      <Badge
        tone={type === "pull" ? "accent" : "success"}
        label={t(`movements.log.types.${type}`)}
      />
    );
  }

  function renderCard(movement: Movement): ReactElement {
    return (
      <ListRow
        title={movement.materialName}
        subtitle={t("movements.log.byline", {
          name: movement.performerName,
          time: formatDateTime(movement.at),
        })}
        value={formatMoney(computeCostChange(movement))}
        badges={
          <>
            {renderType(movement)}
            <Badge label={movement.warehouseName} />
          </>
        }
      >
        <Text variant="label" isTabular>
          {t("movements.log.quantityAtPrice", {
            quantity: formatQuantity(movement.quantity, movement.unit),
            price: formatMoney(movement.unitPrice),
          })}
        </Text>
      </ListRow>
    );
  }

  const columns: Column<Movement>[] = [
    {
      key: "material",
      title: t("movements.log.material"),
      flex: 2,
      render: (row) => row.materialName,
    },
    { key: "type", title: t("movements.log.type"), render: renderType },
    { key: "warehouse", title: t("movements.warehouse"), render: (row) => row.warehouseName },
    { key: "who", title: t("movements.log.who"), flex: 1.4, render: (row) => row.performerName },
    {
      key: "at",
      title: t("movements.log.when"),
      width: 168,
      render: (row) => formatDateTime(row.at),
    },
    {
      key: "quantity",
      title: t("movements.quantity"),
      align: "end",
      render: (row) => formatQuantity(row.quantity, row.unit),
    },
    {
      key: "unitPrice",
      title: t("movements.unitPrice"),
      align: "end",
      render: (row) => formatMoney(row.unitPrice),
    },
    {
      key: "cost",
      title: t("movements.log.cost"),
      align: "end",
      render: (row) => formatMoney(computeCostChange(row)),
    },
  ];

  return (
    <>
      <ScreenHeader title={t("movements.log.title")} />
      <PagedList
        list={list}
        unavailable={<JobUnavailable jobId={jobId} />}
        columns={columns}
        renderCard={renderCard}
        empty={
          <EmptyState
            icon="clock"
            title={t("movements.log.emptyTitle")}
            message={t("movements.log.emptyMessage")}
          />
        }
      />
    </>
  );
}

function computeCostChange({ type, quantity, unitPrice }: Movement): string {
  const amount = multiplyDecimals(quantity, unitPrice);
  return type === "pull" ? amount : negateDecimal(amount);
}
