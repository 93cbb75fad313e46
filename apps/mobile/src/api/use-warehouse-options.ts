import {
  type WarehouseOption,
  warehouseRoutes,
} from "@ridgeboard/domain/warehouses/warehouse-routes";

import { type QueryStatus, useApiQuery } from "./use-api-query";

export interface WarehouseOptions extends QueryStatus<readonly WarehouseOption[]> {
  /** The warehouses as the options of a select field; empty until they load. */
  readonly options: readonly { readonly value: string; readonly label: string }[];
}

/** The company's live warehouses, for pickers and filters. Does not need `warehouses.view`. */
export function useWarehouseOptions(): WarehouseOptions {
  const { data, error, isFetching, dataUpdatedAt, refetch } = useApiQuery(
    warehouseRoutes.listWarehouseOptions,
    {},
  );
  const options = data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return { data: data?.items, options, error, isFetching, dataUpdatedAt, refetch };
}
