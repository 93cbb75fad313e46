import type {
  DeclineReason,
  EquipmentCondition,
  EquipmentStatus,
  MaintenanceEntry,
  Usage,
} from "@ridgeboard/domain/equipment/equipment-schemas";
import type { Generated, Selectable } from "kysely";

export interface EquipmentTables {
  equipment: {
    id: Generated<string>;
    companyId: string;
    name: string;
    serial: string;
    warehouseId: string;
    status: Generated<EquipmentStatus>;
    condition: EquipmentCondition;
    holderId: string | null;
    searchText: string;
    archived: Generated<boolean>;
  };
  signatures: {
    id: Generated<string>;
    companyId: string;
    signerId: string;
    png: Buffer;
    at: Generated<string>;
  };
  equipmentUsages: {
    id: Generated<string>;
    companyId: string;
    equipmentId: string;
    requesterId: string;
    state: Generated<Usage["state"]>;
    expectedReturn: string;
    checkoutSignatureId: string;
    conditionOut: EquipmentCondition;
    requestedAt: Generated<string>;
    decidedBy: string | null;
    decidedAt: string | null;
    declineReason: DeclineReason | null;
    returnedBy: string | null;
    returnedAt: string | null;
    returnSignatureId: string | null;
    conditionIn: EquipmentCondition | null;
    notes: Generated<string>;
  };
  maintenanceEntries: {
    id: Generated<string>;
    companyId: string;
    equipmentId: string;
    actorId: string;
    kind: MaintenanceEntry["kind"];
    condition: EquipmentCondition;
    notes: string;
    at: Generated<string>;
  };
}

export type EquipmentRow = Selectable<EquipmentTables["equipment"]>;
export type UsageRow = Selectable<EquipmentTables["equipmentUsages"]>;
