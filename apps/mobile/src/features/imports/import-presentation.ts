import type { EquipmentCondition } from "@ridgeboard/domain/equipment/equipment-schemas";
import type {
  ImportChange,
  ImportError,
  ImportItem,
} from "@ridgeboard/domain/imports/import-schemas";
import type { TFunction } from "i18next";

import type { Formatters } from "../../i18n/use-format";

/** Leaves out a new record's name, which is already the title of its row. */
export function listShownChanges({ changes }: ImportItem): ImportChange[] {
  return changes.filter(({ field, previous }) => field !== "name" || previous);
}

export function formatChange(
  t: TFunction,
  { formatMoney, formatQuantity, isolateText }: Formatters,
  { field, previous, value }: ImportChange,
): string {
  function formatValue(text: string): string {
    if (field === "unitPrice") return formatMoney(text);
    if (field === "quantity" || field === "minimumQuantity") return formatQuantity(text);
    if (field === "condition") return t(`equipment.conditions.${text as EquipmentCondition}`);
    return isolateText(text);
  }

  if (previous === undefined) return formatValue(value);
  return t("imports.preview.change", {
    previous: formatValue(previous),
    value: formatValue(value),
  });
}

export function describeItemSource(
  t: TFunction,
  { isolateText }: Formatters,
  { key, row }: ImportItem,
): string {
  return [isolateText(key), t("imports.preview.row", { row })].join(t("common.separator"));
}

export function describeErrorLocation(t: TFunction, { row, column }: ImportError): string {
  return column ? t("imports.preview.cell", { row, column }) : t("imports.preview.row", { row });
}

export function describeErrorValue(
  t: TFunction,
  { isolateText }: Formatters,
  { field, value }: ImportError,
): string {
  return [field && t(`imports.fields.${field}`), value && isolateText(value)]
    .filter(Boolean)
    .join(": ");
}
