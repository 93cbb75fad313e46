import type { ErrorCode } from "@ridgeboard/domain/errors/error-catalog";

import { accounts } from "./accounts";
import { common } from "./common";
import { dashboard } from "./dashboard";
import { documents } from "./documents";
import { equipment } from "./equipment";
import { imports } from "./imports";
import { inventory } from "./inventory";
import { jobReport } from "./job-report";
import { jobs } from "./jobs";
import { labels } from "./labels";
import { mail } from "./mail";
import { movements } from "./movements";
import { notifications } from "./notifications";
import { people } from "./people";
import { qc } from "./qc";
import { reports } from "./reports";
import { scanning } from "./scanning";
import { settings } from "./settings";
import { stock } from "./stock";
import { warehouses } from "./warehouses";

const errors: Record<ErrorCode, string> = {
  ...common.errors,
  ...accounts.errors,
  ...people.errors,
  ...warehouses.errors,
  ...inventory.errors,
  ...jobs.errors,
  ...movements.errors,
  ...qc.errors,
  ...equipment.errors,
  ...documents.errors,
  ...reports.errors,
  ...imports.errors,
  ...scanning.errors,
};

export const englishCatalog = {
  accounts,
  common,
  dashboard,
  documents,
  equipment,
  errors,
  imports,
  inventory,
  jobReport,
  jobs,
  labels,
  mail,
  movements,
  notifications,
  people,
  qc,
  reports,
  scanning,
  settings,
  stock,
  warehouses,
};
