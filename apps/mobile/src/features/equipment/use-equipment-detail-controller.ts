import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type {
  CheckoutRequest,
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
  /** Returns null unless `usage` is an open request that the viewer may approve or decline. */
  readonly getApprovableRequest: (usage: Usage) => CheckoutRequest | null;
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

  function getApprovableRequest(usage: Usage): CheckoutRequest | null {
    if (!canApprove || usage.state !== "requested" || !query.data) return null;
    const { name, serial, openRequestCount } = query.data;
    return { ...usage, equipmentName: name, equipmentSerial: serial, openRequestCount };
  }

  return {
    query,
    usages: addEquipmentRefetch(usages),
    maintenanceEntries: addEquipmentRefetch(maintenanceEntries),
    tabs: canViewMaintenance ? ["usage", "maintenance"] : ["usage"],
    tab,
    setTab,
    getApprovableRequest,
    dialog,
    setDialog,
  };
}
