import type { RouteInput } from "@ridgeboard/domain/api/route";
import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import type { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import { readReportedStock } from "@ridgeboard/domain/inventory/stock-rules";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { generateIdempotencyKey } from "../../api/idempotency-keys";
import type { WarehouseOptions } from "../../api/use-warehouse-options";
import { playSuccessHaptic } from "../../device/haptics";
import { useApiForm } from "../../forms/use-api-form";
import type { Form } from "../../forms/use-schema-form";
import { useDraft } from "../../state/use-draft";
import type { StockOperationName } from "../inventory";
import {
  buildEmptyValues,
  buildLine,
  hasUserInput,
  includeMaterial,
  type StockFormValues,
} from "./stock-form";
import { useRestoredLineRefresh } from "./use-restored-line-refresh";

type StockRoute = (typeof stockRoutes)[keyof typeof stockRoutes];

/** What a form starts from, once its screen has loaded it. */
export interface StockFormProps {
  readonly warehouses: WarehouseOptions["options"];
  readonly initialWarehouseId?: string;
  readonly initialMaterial?: Material;
  readonly remountForm: () => void;
}

interface StockFormOptions<Route extends StockRoute> extends StockFormProps {
  readonly operation: StockOperationName;
  readonly toInput: (values: StockFormValues) => RouteInput<Route>;
  readonly schema?: z.ZodType;
}

interface StockDraft {
  readonly values: StockFormValues;
  readonly idempotencyKey: string;
}

export interface StockFormController {
  readonly operation: StockOperationName;
  readonly form: Form<StockFormValues>;
  /** One per line. Each line watches its own values, so that typing renders no other line. */
  readonly materialIds: readonly string[];
  /** The warehouse whose stock the lines show; for a transfer, the source. Empty until chosen. */
  readonly warehouseId: string;
  readonly warehouseName: string | undefined;
  /** True for a restored draft, and for one that was edited after an attempt had been saved. */
  readonly offersStartOver: boolean;
  readonly startOver: () => void;
  readonly addMaterials: (materials: readonly Material[]) => void;
  readonly removeLine: (index: number) => void;
}

export function useStockFormController<Route extends StockRoute>(
  route: Route,
  {
    operation,
    toInput,
    schema,
    warehouses,
    initialWarehouseId,
    initialMaterial,
    remountForm,
  }: StockFormOptions<Route>,
): StockFormController {
  const { t } = useTranslation();
  const toast = useToast();
  const isFocused = useIsFocused();
  const { draft, saveDraft, clearDraft } = useDraft<StockDraft>(`stock.${operation}`);
  const [isRestored] = useState(draft !== undefined);
  const [isSaved, setIsSaved] = useState(false);
  const [idempotencyKey] = useState(draft?.idempotencyKey ?? generateIdempotencyKey);
  const emptyValues = buildEmptyValues(
    warehouses.map(({ value }) => value),
    initialWarehouseId,
  );

  const form = useApiForm(route, {
    defaultValues: includeMaterial(draft?.values ?? emptyValues, initialMaterial),
    toInput,
    schema,
    idempotencyKey,
    onSuccess: () => {
      setIsSaved(true);
      clearDraft();
      playSuccessHaptic();
      toast.show({ tone: "success", message: t(`stock.${operation}.saved`) });
    },
  });
  const { control, subscribe, error } = form;
  const { fields: lines, append, remove } = useFieldArray({ control, name: "lines" });
  const warehouseId = useWatch({
    control,
    name: operation === "transfer" ? "fromWarehouseId" : "warehouseId",
  });

  const storeDraft = useEffectEvent((values: StockFormValues) => {
    const isWorthKeeping = !isSaved && hasUserInput(values, initialMaterial?.id);
    if (isWorthKeeping) saveDraft({ values, idempotencyKey });
    else clearDraft();
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe],
  );

  // A count keeps the stock that it was counted against, which the server checks on save.
  useRestoredLineRefresh(form, isRestored && operation !== "count");

  const showReportedStock = useEffectEvent((failure: Error | null) => {
    for (const { index, quantity } of readReportedStock(failure)) {
      form.setValue(`lines.${index}.knownStock.${warehouseId}`, quantity);
    }
  });
  useEffect(() => showReportedStock(error), [error]);

  // An effect, so that a reply that arrives after the user has left closes no other screen.
  useEffect(() => {
    if (isSaved && isFocused) closeForm();
  }, [isSaved, isFocused]);

  function startOver(): void {
    clearDraft();
    remountForm();
  }

  return {
    operation,
    form,
    materialIds: lines.map((line) => line.material.id),
    warehouseId,
    warehouseName: warehouses.find(({ value }) => value === warehouseId)?.label,
    offersStartOver: isRestored || hasErrorCode(error, "idempotency_key_reused"),
    startOver,
    addMaterials: (materials) => append(materials.map(buildLine), { shouldFocus: false }),
    removeLine: remove,
  };
}

function closeForm(): void {
  if (router.canDismiss()) router.dismiss();
  else router.replace("/inventory");
}
