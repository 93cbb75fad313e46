import type { StockKey } from "@ridgeboard/domain/inventory/ledger";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MaterialPickerWithScanner } from "../../scanning";
import { createLineFromMaterial, type DraftLine } from "../draft-lines";
import { getLiveWarehouses } from "../job-lines";

interface JobMaterialPickerProps {
  readonly job: Job;
  /** Keep the picker mounted while it is closed, so that it remembers the chosen warehouse. */
  readonly isOpen: boolean;
  readonly title: string;
  /** The picker starts in a warehouse that one of these lines draws on. */
  readonly currentLines: readonly StockKey[];
  readonly requiresStock?: boolean;
  /** For adding several in a row: these lines are marked as added. */
  readonly addedLines?: readonly StockKey[];
  readonly onSelect: (line: DraftLine) => void;
  readonly onClose: () => void;
}

/** Chooses one of the job's warehouses and a material from it. */
export function JobMaterialPicker({
  job,
  isOpen,
  title,
  currentLines,
  requiresStock = false,
  addedLines,
  onSelect,
  onClose,
}: JobMaterialPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const [chosenWarehouseId, setChosenWarehouseId] = useState<string | null>(null);
  const warehouses = getLiveWarehouses(job);
  const warehouse =
    warehouses.find(({ id }) => id === chosenWarehouseId) ??
    warehouses.find(({ id }) => currentLines.some((line) => line.warehouseId === id)) ??
    warehouses[0];

  if (!isOpen) return null;
  if (!warehouse) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState
          icon="map-pin"
          title={t("movements.pull.noWarehouseTitle")}
          message={t("movements.pull.noWarehouseMessage")}
        />
      </Sheet>
    );
  }

  const hasWarehouseChoice = warehouses.length > 1;
  return (
    <MaterialPickerWithScanner
      title={title}
      subtitle={hasWarehouseChoice ? undefined : warehouse.name}
      warehouseId={warehouse.id}
      requiresStock={requiresStock}
      listsAllMaterials={!requiresStock}
      addedIds={addedLines
        ?.filter((line) => line.warehouseId === warehouse.id)
        .map((line) => line.materialId)}
      toolbar={
        hasWarehouseChoice && (
          <FilterChips
            label={t("common.fields.warehouse")}
            options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
            value={warehouse.id}
            onChange={setChosenWarehouseId}
          />
        )
      }
      onSelect={(material) => onSelect(createLineFromMaterial(material, warehouse))}
      onClose={onClose}
    />
  );
}
