import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { isZero } from "@ridgeboard/domain/numbers/decimal";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { formatQuantityChange } from "../../inventory";
import {
  buildCountInput,
  countFormSchema,
  getCountDifference,
  type StockLineValues,
} from "../stock-form";
import { type StockFormProps, useStockFormController } from "../use-stock-form-controller";
import { CountDifferences } from "./count-differences";
import { StockFormPage } from "./stock-form-page";
import { WarehouseField } from "./warehouse-field";

export function CountForm(props: StockFormProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormat();
  const controller = useStockFormController(stockRoutes.countStock, {
    ...props,
    operation: "count",
    toInput: buildCountInput,
    schema: countFormSchema,
  });
  const { form, warehouseId } = controller;

  function renderDifferenceBadge(line: StockLineValues): ReactElement | null {
    const difference = getCountDifference(line, warehouseId);
    if (difference === null) return null;
    if (isZero(difference))
      return <Badge tone="success" icon="check" label={t("stock.count.matches")} />;
    return (
      <Badge
        tone="warning"
        label={formatQuantityChange(t, formatters, difference, line.material.unit)}
      />
    );
  }

  return (
    <StockFormPage
      controller={controller}
      fields={<WarehouseField form={form} name="warehouseId" options={props.warehouses} />}
      getLineProps={(line) => ({
        label: t("stock.count.counted"),
        badge: renderDifferenceBadge(line),
      })}
      summary={<CountDifferences form={form} warehouseId={warehouseId} />}
    />
  );
}
