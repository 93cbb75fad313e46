import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../forms/form-fields";
import { buildTransferInput, getKnownStock, getOnlyId } from "../stock-form";
import { type StockFormProps, useStockFormController } from "../use-stock-form-controller";
import { StockFormPage } from "./stock-form-page";
import { WarehouseField } from "./warehouse-field";

export function TransferForm(props: StockFormProps): ReactElement {
  const { t } = useTranslation();
  const controller = useStockFormController(stockRoutes.transferStock, {
    ...props,
    operation: "transfer",
    toInput: buildTransferInput,
  });
  const { form, warehouseId: sourceId } = controller;
  const { setValue } = form;
  const destinations = props.warehouses.filter(({ value }) => value !== sourceId);
  const onlyDestinationId = getOnlyId(destinations.map(({ value }) => value));

  useEffect(() => {
    if (onlyDestinationId) setValue("toWarehouseId", onlyDestinationId, { shouldValidate: true });
  }, [onlyDestinationId, setValue]);

  return (
    <StockFormPage
      controller={controller}
      fields={
        <>
          <WarehouseField
            form={form}
            name="fromWarehouseId"
            label={t("stock.transfer.from")}
            options={props.warehouses}
          />
          <WarehouseField
            form={form}
            name="toWarehouseId"
            label={t("stock.transfer.to")}
            options={destinations}
          />
        </>
      }
      getLineProps={(line) => ({
        stepperMaximum: sourceId ? getKnownStock(line, sourceId) : undefined,
      })}
      summary={<FormTextField form={form} name="note" label={t("stock.transfer.note")} />}
    />
  );
}
