import type { ComponentProps, ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { MaterialLine } from "../../inventory";
import { getKnownStock, type StockLineValues } from "../stock-form";
import type { StockFormController } from "../use-stock-form-controller";

type OperationLineProps = Pick<
  ComponentProps<typeof MaterialLine>,
  "label" | "stepperMaximum" | "badge" | "children"
>;

export interface StockLineProps {
  readonly controller: StockFormController;
  readonly index: number;
  readonly getLineProps: (line: StockLineValues, index: number) => OperationLineProps;
}

export function StockLine({ controller, index, getLineProps }: StockLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { form, warehouseId, removeLine } = controller;
  const line = useWatch({ control: form.control, name: `lines.${index}` });
  const { sku, unit } = line.material;
  const quantity = formatQuantity(getKnownStock(line, warehouseId), unit);

  return (
    <MaterialLine
      form={form}
      name={`lines.${index}.quantity`}
      material={line.material}
      description={warehouseId ? t("stock.lineDescription", { sku, quantity }) : sku}
      onRemove={() => removeLine(index)}
      {...getLineProps(line, index)}
    />
  );
}
