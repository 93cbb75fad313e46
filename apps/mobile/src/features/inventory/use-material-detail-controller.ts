import type { RouteOutput } from "@ridgeboard/domain/api/route";
import {
  type MaterialDetail,
  type MaterialHistoryEntry,
  type MaterialJob,
  materialRoutes,
} from "@ridgeboard/domain/inventory/material-routes";
import { type Barcode, scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { useState } from "react";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { useWarehouseOptions } from "../../api/use-warehouse-options";
import { useCanCall } from "../../state/use-session";

const JOBS_PAGE_SIZE = 5;

export type MaterialJobList = ApiList<
  MaterialJob,
  RouteOutput<typeof materialRoutes.listMaterialJobs>
>;

interface MaterialDetailController {
  readonly materialQuery: QueryStatus<MaterialDetail>;
  readonly jobs: MaterialJobList;
  readonly barcodes: readonly Barcode[] | undefined;
  /** Its `refetch` refreshes the whole page. */
  readonly history: ApiList<MaterialHistoryEntry>;
  readonly historyWarehouseId: string | undefined;
  readonly setHistoryWarehouseId: (warehouseId: string | undefined) => void;
  readonly warehouseCount: number;
  readonly canEdit: boolean;
}

export function useMaterialDetailController(materialId: string): MaterialDetailController {
  const params = { id: materialId };
  const [warehouseId, setWarehouseId] = useState<string>();
  const materialQuery = useApiQuery(materialRoutes.getMaterial, { params });
  const jobs = useApiList(materialRoutes.listMaterialJobs, {
    params,
    query: { limit: JOBS_PAGE_SIZE },
  });
  const barcodes = useApiQuery(scanningRoutes.listBarcodes, { params });
  const history = useApiList(materialRoutes.listMaterialHistory, {
    params,
    query: { warehouseId },
  });
  const warehouses = useWarehouseOptions();
  const canEdit = useCanCall(materialRoutes.updateMaterial);

  return {
    materialQuery,
    jobs,
    barcodes: barcodes.data?.items,
    history: {
      ...history,
      refetch: () =>
        Promise.all([
          materialQuery.refetch(),
          jobs.refetch(),
          barcodes.refetch(),
          history.refetch(),
        ]),
    },
    historyWarehouseId: warehouseId,
    setHistoryWarehouseId: setWarehouseId,
    warehouseCount: warehouses.options.length,
    canEdit,
  };
}
