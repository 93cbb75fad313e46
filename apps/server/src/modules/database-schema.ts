import type { AccountsTables } from "./accounts/tables";
import type { DocumentsTables } from "./documents/tables";
import type { EquipmentTables } from "./equipment/tables";
import type { InventoryTables } from "./inventory/tables";
import type { JobsTables } from "./jobs/tables";
import type { MovementsTables } from "./movements/tables";
import type { NotificationsTables } from "./notifications/tables";
import type { PeopleTables } from "./people/tables";
import type { QcTables } from "./qc/tables";
import type { ScanningTables } from "./scanning/tables";
import type { WarehousesTables } from "./warehouses/tables";

export interface DatabaseSchema
  extends
    AccountsTables,
    DocumentsTables,
    EquipmentTables,
    InventoryTables,
    JobsTables,
    MovementsTables,
    NotificationsTables,
    PeopleTables,
    QcTables,
    ScanningTables,
    WarehousesTables {}
