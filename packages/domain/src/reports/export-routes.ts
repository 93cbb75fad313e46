import { localeSchema } from "../accounts/preferences";
import type { CompanyAccess } from "../api/access";
import { idField } from "../api/request-fields";
import type { RouteDefinition } from "../api/route";
import { dateRangeQuery } from "./date-range";
import { REPORTS_ACCESS } from "./report-routes";

export const EXPORT_DATASETS = ["movements", "jobs", "materials", "equipment"] as const;
export const EXPORT_FORMATS = ["xlsx", "csv"] as const;
export const MAX_XLSX_ROW_COUNT = 50_000;

export type ExportDataset = (typeof EXPORT_DATASETS)[number];
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const SPREADSHEET_CONTENT_TYPES: Readonly<Record<ExportFormat, string>> = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

const DATASET_SUMMARIES: Readonly<Record<ExportDataset, string>> = {
  movements: "the pulls and returns in a date range",
  jobs: "the jobs with activity in a date range, with their cost in it,",
  materials: "the materials with their current stock",
  equipment: "the equipment with its current state",
};

const exportQuery = dateRangeQuery.safeExtend({
  warehouseId: idField.optional(),
  locale: localeSchema.optional().describe("Defaults to the caller's language"),
});

export interface ExportRoute extends Pick<RouteDefinition, "path" | "summary" | "topics"> {
  readonly method: "GET";
  readonly access: CompanyAccess;
  readonly query: typeof exportQuery;
  readonly responseContentType: string;
}

export const exportRoutes: Readonly<Record<`${ExportDataset}.${ExportFormat}`, ExportRoute>> = {
  "movements.csv": defineExportRoute("movements", "csv"),
  "movements.xlsx": defineExportRoute("movements", "xlsx"),
  "jobs.csv": defineExportRoute("jobs", "csv"),
  "jobs.xlsx": defineExportRoute("jobs", "xlsx"),
  "materials.csv": defineExportRoute("materials", "csv"),
  "materials.xlsx": defineExportRoute("materials", "xlsx"),
  "equipment.csv": defineExportRoute("equipment", "csv"),
  "equipment.xlsx": defineExportRoute("equipment", "xlsx"),
};

function defineExportRoute(dataset: ExportDataset, format: ExportFormat): ExportRoute {
  const rowLimit = format === "xlsx" ? `, up to ${MAX_XLSX_ROW_COUNT} rows` : "";
  return {
    method: "GET",
    path: `/exports/${dataset}.${format}`,
    summary: `Export ${DATASET_SUMMARIES[dataset]} as ${format.toUpperCase()}${rowLimit}`,
    access: REPORTS_ACCESS,
    topics: [],
    query: exportQuery,
    responseContentType: SPREADSHEET_CONTENT_TYPES[format],
  };
}
