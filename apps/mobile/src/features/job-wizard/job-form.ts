import { findChangedJobFields, subtractIds } from "@ridgeboard/domain/jobs/job-changes";
import type { JobFields } from "@ridgeboard/domain/jobs/job-fields";
import type { Job, TeamMember } from "@ridgeboard/domain/jobs/job-routes";
import type { WarehouseOption } from "@ridgeboard/domain/warehouses/warehouse-routes";

export interface JobFormValues extends JobFields {
  /** Everyone who has been selected, so that a draft names its team without a request. */
  knownMembers: TeamMember[];
}

export interface WarehouseChoice extends WarehouseOption {
  readonly archived?: boolean;
}

export function buildEmptyValues(today: string, members: TeamMember[]): JobFormValues {
  return {
    title: "",
    address: "",
    customerName: "",
    customerPhone: "",
    plannedStart: today,
    warehouseIds: [],
    memberIds: members.map(({ id }) => id),
    knownMembers: members,
  };
}

export function buildJobValues(job: Job): JobFormValues {
  return {
    title: job.title,
    address: job.address,
    customerName: job.customerName,
    customerPhone: job.customerPhone,
    plannedStart: job.plannedStart,
    warehouseIds: job.warehouseIds,
    memberIds: job.memberIds,
    knownMembers: job.members,
  };
}

/** `warehouses` is undefined until the choices have loaded. */
export function buildJobFields(
  { knownMembers: _knownMembers, ...fields }: JobFormValues,
  warehouses: readonly WarehouseChoice[] | undefined,
): JobFields {
  if (!warehouses) return fields;
  const selectedWarehouses = getSelectedWarehouses(fields.warehouseIds, warehouses);
  return { ...fields, warehouseIds: selectedWarehouses.map(({ id }) => id) };
}

/** A single warehouse is always selected, and an id that is no longer a choice is dropped. */
export function getSelectedWarehouses(
  warehouseIds: readonly string[],
  warehouses: readonly WarehouseChoice[],
): readonly WarehouseChoice[] {
  return warehouses.length === 1
    ? warehouses
    : warehouses.filter(({ id }) => warehouseIds.includes(id));
}

/** Applies the user's changes, from `base` to `edited`, on top of the `latest` saved values. */
export function rebaseValues(
  base: JobFormValues,
  edited: JobFormValues,
  latest: JobFormValues,
): JobFormValues {
  const changes = findChangedJobFields(base, edited).map((field) => [field, edited[field]]);
  return {
    ...latest,
    ...Object.fromEntries(changes),
    warehouseIds: rebaseIds(base.warehouseIds, edited.warehouseIds, latest.warehouseIds),
    memberIds: rebaseIds(base.memberIds, edited.memberIds, latest.memberIds),
    knownMembers: mergeById(edited.knownMembers, latest.knownMembers),
  };
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? subtractIds(ids, [id]) : [...ids, id];
}

/** A record in both lists keeps its position in `first` and takes its values from `second`. */
export function mergeById<Item extends { readonly id: string }>(
  first: readonly Item[],
  second: readonly Item[],
): Item[] {
  return [...new Map([...first, ...second].map((item) => [item.id, item])).values()];
}

function rebaseIds(
  baseIds: readonly string[],
  editedIds: readonly string[],
  latestIds: readonly string[],
): string[] {
  const addedIds = subtractIds(editedIds, baseIds);
  const removedIds = subtractIds(baseIds, editedIds);
  return subtractIds([...new Set([...latestIds, ...addedIds])], removedIds);
}
