import { type DateRange, dateRangeQuery } from "@ridgeboard/domain/reports/date-range";
import {
  type ExportDataset,
  type ExportFormat,
  exportRoutes,
} from "@ridgeboard/domain/reports/export-routes";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFileDownload } from "../../api/use-file-download";
import { useFormat } from "../../i18n/use-format";

export const ALL_WAREHOUSES = "all";

export interface ExportDefaults {
  /** Fixes the dataset. Without it the dialog offers all of them. */
  readonly dataset?: ExportDataset;
  readonly range?: DateRange;
  readonly warehouseId?: string;
}

interface ExportValues extends Required<ExportDefaults> {
  readonly format: ExportFormat;
}

interface ExportController {
  readonly values: ExportValues;
  readonly setValues: (changes: Partial<ExportValues>) => void;
  /** False for a dataset that describes the present. */
  readonly hasRange: boolean;
  readonly isBusy: boolean;
  readonly error: Error | null;
  readonly startExport: () => void;
}

export function useExportController(
  defaults: ExportDefaults,
  onDone: () => void,
): ExportController {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const { downloadFile, isBusy, error } = useFileDownload({ errorDisplay: "inline" });
  const [values, setValues] = useState<ExportValues>({
    dataset: defaults.dataset ?? "movements",
    range: defaults.range ?? {},
    warehouseId: defaults.warehouseId ?? ALL_WAREHOUSES,
    format: "xlsx",
  });
  const { dataset, format } = values;
  const hasRange = dataset === "movements" || dataset === "jobs";

  async function downloadExport(): Promise<void> {
    const range = hasRange ? values.range : {};
    if (!dateRangeQuery.safeParse(range).success) return;
    const warehouseId = values.warehouseId === ALL_WAREHOUSES ? undefined : values.warehouseId;
    const nameParts = [t(`reports.datasets.${dataset}`), range.from, range.to ?? getToday()];
    const fileName = `${nameParts.filter(Boolean).join("_")}.${format}`;
    const route = exportRoutes[`${dataset}.${format}`];
    if (await downloadFile(route, { query: { ...range, warehouseId } }, fileName)) onDone();
  }

  return {
    values,
    setValues: (changes) => setValues({ ...values, ...changes }),
    hasRange,
    isBusy,
    error,
    startExport: () => void downloadExport(),
  };
}
