import { type Material, materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { readReportedStock } from "@ridgeboard/domain/inventory/stock-rules";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiForm } from "../../forms/use-api-form";
import type { Form } from "../../forms/use-schema-form";
import {
  buildCreateBody,
  buildMaterialFormValues,
  buildUpdateBody,
  type MaterialFormValues,
} from "./material-form";

export function useAddMaterialController(
  warehouses: readonly WarehouseOption[],
): Form<MaterialFormValues> {
  const { t } = useTranslation();
  const toast = useToast();
  return useApiForm(materialRoutes.createMaterial, {
    defaultValues: buildMaterialFormValues(warehouses),
    toInput: (values) => ({ body: buildCreateBody(values) }),
    onSuccess: ({ id }) => {
      toast.show({ tone: "success", message: t("inventory.form.added") });
      router.replace({ pathname: "/inventory/[id]", params: { id } });
    },
  });
}

export function useEditMaterialController(
  warehouses: readonly WarehouseOption[],
  material: Material,
): Form<MaterialFormValues> {
  const { t } = useTranslation();
  const toast = useToast();
  const params = { id: material.id };
  // State, because `material` is refetched while the form is open.
  const [initialValues] = useState(() => buildMaterialFormValues(warehouses, material));
  const form = useApiForm(materialRoutes.updateMaterial, {
    defaultValues: initialValues,
    toInput: (values) => ({ params, body: buildUpdateBody(values, initialValues) }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("inventory.form.saved") });
      router.dismissTo({ pathname: "/inventory/[id]", params });
    },
  });

  const { error, setValue } = form;
  useEffect(() => {
    for (const { index, quantity } of readReportedStock(error)) {
      setValue(`stock.${index}.expectedQuantity`, quantity);
    }
  }, [error, setValue]);

  return form;
}
