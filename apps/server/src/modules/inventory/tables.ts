import type { LedgerEntryType } from "@ridgeboard/domain/inventory/ledger";
import type { Generated, GeneratedAlways } from "kysely";

export interface InventoryTables {
  materials: {
    id: Generated<string>;
    companyId: string;
    name: string;
    sku: string;
    unit: string;
    unitPrice: string;
    searchText: string;
    archived: Generated<boolean>;
  };
  stockLevels: {
    companyId: string;
    materialId: string;
    warehouseId: string;
    quantity: GeneratedAlways<string>;
    usedQuantity: GeneratedAlways<string>;
    usedCost: GeneratedAlways<string>;
    minimumQuantity: Generated<string>;
    isLow: GeneratedAlways<boolean>;
  };
  ledgerEntries: {
    id: GeneratedAlways<string>;
    companyId: string;
    type: LedgerEntryType;
    materialId: string;
    warehouseId: string;
    jobId: string | null;
    quantityChange: string;
    balanceAfter: GeneratedAlways<string>;
    unitPrice: string;
    jobCostChange: GeneratedAlways<string | null>;
    note: Generated<string>;
    performedBy: string;
    at: Generated<string>;
  };
  jobLines: {
    companyId: string;
    jobId: string;
    materialId: string;
    warehouseId: string;
    netQuantity: GeneratedAlways<string>;
    exactCost: GeneratedAlways<string>;
  };
}
