import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { Card } from "@ridgeboard/ui/components/card";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../forms/form-fields";
import { useFormat } from "../../../i18n/use-format";
import { buildReceiptInput, getReceiptValue } from "../stock-form";
import {
  type StockFormController,
  type StockFormProps,
  useStockFormController,
} from "../use-stock-form-controller";
import { NewPriceField } from "./new-price-field";
import { StockFormPage } from "./stock-form-page";
import { WarehouseField } from "./warehouse-field";

export function ReceiveForm(props: StockFormProps): ReactElement {
  const { t } = useTranslation();
  const controller = useStockFormController(stockRoutes.receiveStock, {
    ...props,
    operation: "receive",
    toInput: buildReceiptInput,
  });
  const { form } = controller;

  return (
    <StockFormPage
      controller={controller}
      fields={
        <>
          <WarehouseField form={form} name="warehouseId" options={props.warehouses} />
          <FormTextField
            form={form}
            name="reference"
            label={t("stock.receive.reference")}
            hint={t("stock.receive.referenceHint")}
            onSubmitEditing={undefined}
          />
        </>
      }
      getLineProps={(line, index) => ({
        children: <NewPriceField form={form} line={line} index={index} />,
      })}
      summary={<ReceiptValue form={form} />}
    />
  );
}

function ReceiptValue({ form }: Pick<StockFormController, "form">): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const lines = useWatch({ control: form.control, name: "lines" });
  return (
    <Card>
      <DetailRow label={t("stock.receive.value")} value={formatMoney(getReceiptValue(lines))} />
    </Card>
  );
}
