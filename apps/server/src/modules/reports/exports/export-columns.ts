import type { ExportDataset } from "@ridgeboard/domain/reports/export-routes";
import type { TFunction } from "i18next";

/** Dates are `YYYY-MM-DD`, and times add ` HH:MM:SS` in local time. */
export type CellType = "text" | "number" | "money" | "date" | "dateTime";

export interface ExportColumn {
  /** The name of the column in its source's `rowQuery`. */
  readonly key: string;
  readonly header: string;
  readonly type: CellType;
  /** In characters. */
  readonly width: number;
}

/** Each key is also the catalog key of the column's header, under `reports.columns`. */
const COLUMN_FORMATS = {
  name: { type: "text", width: 36 },
  sku: { type: "text", width: 16 },
  unit: { type: "text", width: 10 },
  unitPrice: { type: "money", width: 14 },
  quantity: { type: "number", width: 12 },
  stockValue: { type: "money", width: 16 },
  warehouse: { type: "text", width: 22 },
  serial: { type: "text", width: 20 },
  condition: { type: "text", width: 14 },
  status: { type: "text", width: 18 },
  holder: { type: "text", width: 22 },
  expectedReturn: { type: "date", width: 18 },
  jobNumber: { type: "number", width: 12 },
  job: { type: "text", width: 36 },
  customer: { type: "text", width: 24 },
  address: { type: "text", width: 36 },
  plannedStart: { type: "date", width: 16 },
  createdAt: { type: "dateTime", width: 18 },
  cost: { type: "money", width: 16 },
  at: { type: "dateTime", width: 18 },
  type: { type: "text", width: 10 },
  material: { type: "text", width: 36 },
  performer: { type: "text", width: 22 },
} as const;

const DATASET_COLUMNS: Readonly<Record<ExportDataset, readonly (keyof typeof COLUMN_FORMATS)[]>> = {
  materials: ["name", "sku", "unit", "unitPrice", "quantity", "stockValue"],
  equipment: ["name", "serial", "condition", "warehouse", "status", "holder", "expectedReturn"],
  jobs: ["jobNumber", "job", "customer", "address", "status", "plannedStart", "createdAt", "cost"],
  movements: [
    "at",
    "type",
    "jobNumber",
    "job",
    "material",
    "sku",
    "warehouse",
    "quantity",
    "unit",
    "unitPrice",
    "cost",
    "performer",
  ],
};

export function buildExportColumns(dataset: ExportDataset, t: TFunction): ExportColumn[] {
  return DATASET_COLUMNS[dataset].map((key) => ({
    key,
    header: t(`reports.columns.${key}`),
    ...COLUMN_FORMATS[key],
  }));
}
