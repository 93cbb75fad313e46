import type { Generated } from "kysely";

export interface ScanningTables {
  barcodes: {
    id: Generated<string>;
    companyId: string;
    materialId: string;
    code: string;
    normalizedCode: string;
  };
}
