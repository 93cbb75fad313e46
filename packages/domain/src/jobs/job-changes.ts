import { EDITABLE_JOB_FIELDS, type EditableJobField } from "./job-activity";
import type { JobFields } from "./job-fields";

/** The order of `warehouseIds` and `memberIds` is not a change. */
export function findChangedJobFields(
  oldFields: JobFields,
  newFields: JobFields,
): EditableJobField[] {
  return EDITABLE_JOB_FIELDS.filter(
    (field) => serializeValue(oldFields[field]) !== serializeValue(newFields[field]),
  );
}

export function subtractIds(ids: readonly string[], excludedIds: readonly string[]): string[] {
  return ids.filter((id) => !excludedIds.includes(id));
}

function serializeValue(value: string | readonly string[]): string {
  return typeof value === "string" ? value : [...value].sort().join();
}
