import {
  EXPORT_DATASETS,
  EXPORT_FORMATS,
  MAX_XLSX_ROW_COUNT,
} from "@ridgeboard/domain/reports/export-routes";
import { Button } from "@ridgeboard/ui/components/button";
import { Dialog } from "@ridgeboard/ui/components/dialog";
import { RadioGroup } from "@ridgeboard/ui/components/radio-group";
import { SelectField } from "@ridgeboard/ui/components/select-field";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWarehouseOptions } from "../../../api/use-warehouse-options";
import { ErrorBanner } from "../../../components/error-banner";
import { ALL_WAREHOUSES, type ExportDefaults, useExportController } from "../use-export-controller";
import { RangeFields } from "./range-fields";

interface ExportDialogProps {
  readonly defaults: ExportDefaults;
  readonly onClose: () => void;
}

export function ExportDialog({ defaults, onClose }: ExportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { options: warehouses } = useWarehouseOptions();
  const { values, setValues, hasRange, isBusy, error, startExport } = useExportController(
    defaults,
    onClose,
  );
  const canChooseDataset = defaults.dataset === undefined;
  const datasetHint = t(`reports.export.datasetHints.${values.dataset}`);

  return (
    <Dialog
      title={t("reports.export.title")}
      subtitle={canChooseDataset ? undefined : datasetHint}
      isBusy={isBusy}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t("common.actions.cancel")}
            isDisabled={isBusy}
            onPress={onClose}
          />
          <Button
            icon="download"
            label={t("reports.export.title")}
            isBusy={isBusy}
            onPress={startExport}
          />
        </>
      }
    >
      <ErrorBanner error={error} onRetry={startExport} />
      {canChooseDataset && (
        <SelectField
          label={t("reports.export.dataset")}
          hint={datasetHint}
          options={EXPORT_DATASETS.map((dataset) => ({
            value: dataset,
            label: t(`reports.datasets.${dataset}`),
            description: t(`reports.export.datasetHints.${dataset}`),
          }))}
          value={values.dataset}
          onChange={(dataset) => setValues({ dataset })}
        />
      )}
      {hasRange && <RangeFields range={values.range} onChange={(range) => setValues({ range })} />}
      {warehouses.length > 1 && (
        <SelectField
          label={t("reports.columns.warehouse")}
          options={[{ value: ALL_WAREHOUSES, label: t("inventory.allWarehouses") }, ...warehouses]}
          value={values.warehouseId}
          onChange={(warehouseId) => setValues({ warehouseId })}
        />
      )}
      <RadioGroup
        label={t("reports.export.format")}
        options={EXPORT_FORMATS.map((format) => ({
          value: format,
          label: t(`reports.export.formats.${format}`),
          description: t(`reports.export.formatHints.${format}`, { max: MAX_XLSX_ROW_COUNT }),
        }))}
        value={values.format}
        onChange={(format) => setValues({ format })}
      />
    </Dialog>
  );
}
