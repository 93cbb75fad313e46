import type { ServerModule } from "../platform/server-module";
import { accountsModule } from "./accounts";
import { dashboardModule } from "./dashboard";
import { documentsModule } from "./documents";
import { equipmentModule } from "./equipment";
import { importsModule } from "./imports";
import { inventoryModule } from "./inventory";
import { jobReportModule } from "./job-report";
import { jobsModule } from "./jobs";
import { labelsModule } from "./labels";
import { movementsModule } from "./movements";
import { notificationsModule } from "./notifications";
import { peopleModule } from "./people";
import { qcModule } from "./qc";
import { reportsModule } from "./reports";
import { scanningModule } from "./scanning";
import { systemModule } from "./system";
import { warehousesModule } from "./warehouses";

export const SERVER_MODULES: readonly ServerModule[] = [
  accountsModule,
  dashboardModule,
  documentsModule,
  equipmentModule,
  importsModule,
  inventoryModule,
  jobReportModule,
  jobsModule,
  labelsModule,
  movementsModule,
  notificationsModule,
  peopleModule,
  qcModule,
  reportsModule,
  scanningModule,
  systemModule,
  warehousesModule,
];
