import type { Generated } from "kysely";

export interface WarehousesTables {
  warehouses: {
    id: Generated<string>;
    companyId: string;
    name: string;
    location: string;
    searchText: string;
    archived: Generated<boolean>;
  };
}
