import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSelectField } from "../../../forms/form-fields";
import type { FormFieldProps } from "../../../forms/use-form-field";
import type { StockFormValues } from "../stock-form";
import type { StockFormProps } from "../use-stock-form-controller";

interface WarehouseFieldProps extends FormFieldProps<StockFormValues> {
  readonly options: StockFormProps["warehouses"];
  /** Defaults to "Warehouse". */
  readonly label?: string;
}

export function WarehouseField({ label, ...props }: WarehouseFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSelectField
      {...props}
      label={label ?? t("common.fields.warehouse")}
      placeholder={t("stock.chooseWarehouse")}
    />
  );
}
