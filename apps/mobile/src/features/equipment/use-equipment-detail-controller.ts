import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type {
  Equipment,
  MaintenanceEntry,
  Usage,
} from "@ridgeboard/domain/equipment/equipment-schemas";
import { useState } from "react";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { useCanCall } from "../../state/use-session";

type HistoryTab = "usage" | "maintenance";

export type EquipmentDialog =
  | { readonly kind: "startMaintenance" | "finishMaintenance" | "archive" }
  | { readonly kind: "extend" | "withdraw"; readonly usageId: string };

interface EquipmentDetailController {
  readonly query: QueryStatus<Equipment>;
  /** The `refetch` of either list refreshes the whole page. */
  readonly usages: ApiList<Usage>;
  readonly maintenanceEntries: ApiList<MaintenanceEntry>;
  readonly tabs: readonly HistoryTab[];
  readonly tab: HistoryTab;
  readonly setTab: (tab: HistoryTab) => void;
  readonly canApprove: boolean;
  readonly dialog: EquipmentDialog | null;
  readonly setDialog: (dialog: EquipmentDialog | null) => void;
}

export function useEquipmentDetailController(equipmentId: string): EquipmentDetailController {
  const params = { id: equipmentId };
  const canApprove = useCanCall(equipmentRoutes.approveRequest);
  const canViewMaintenance = useCanCall(equipmentRoutes.listMaintenanceEntries);
  const [tab, setTab] = useState<HistoryTab>("usage");
  const [dialog, setDialog] = useState<EquipmentDialog | null>(null);
  const query = useApiQuery(equipmentRoutes.getEquipment, { params });
  const usages = useApiList(equipmentRoutes.listUsages, { params, query: {} });
  const maintenanceEntries = useApiList(
    equipmentRoutes.listMaintenanceEntries,
    { params, query: {} },
    { enabled: tab === "maintenance" },
  );

  function addEquipmentRefetch<Entry>(list: ApiList<Entry>): ApiList<Entry> {
    return { ...list, refetch: () => Promise.all([query.refetch(), list.refetch()]) };
  }

  return {
    query,
    usages: addEquipmentRefetch(usages),
    maintenanceEntries: addEquipmentRefetch(maintenanceEntries),
    tabs: canViewMaintenance ? ["usage", "maintenance"] : ["usage"],
    tab,
    setTab,
    canApprove,
    dialog,
    setDialog,
  };
}
