import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "../../api/use-is-online";
import type { Form } from "../../forms/use-schema-form";
import { useServices } from "../../state/services-context";
import { buildLine, type StockFormValues } from "./stock-form";

/**
 * Replaces the stock and price that a restored draft stored with the current ones. Lines are
 * fetched one at a time, because a draft can have 500. A line whose request fails keeps its figures.
 */
export function useRestoredLineRefresh(form: Form<StockFormValues>, isEnabled: boolean): void {
  const { api } = useServices();
  const isOnline = useIsOnline();

  const refreshLines = useEffectEvent(async (signal: AbortSignal) => {
    for (const id of form.getValues("lines").map((line) => line.material.id)) {
      const current = await api
        .send(materialRoutes.getMaterial, { params: { id } })
        .catch(() => null);
      if (signal.aborted) return;
      const index = form.getValues("lines").findIndex((line) => line.material.id === id);
      if (current === null || index === -1) continue;
      const { material, knownStock } = buildLine(current);
      form.setValue(`lines.${index}.material`, material);
      form.setValue(`lines.${index}.knownStock`, knownStock);
    }
  });

  useEffect(() => {
    if (!isEnabled || !isOnline) return;
    const controller = new AbortController();
    void refreshLines(controller.signal);
    return () => controller.abort();
  }, [isEnabled, isOnline]);
}
