import type { Page } from "@ridgeboard/domain/api/pagination";
import type { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment, MaintenanceEntry } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import { fetchPage } from "../../platform/database/fetch-page";
import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import type { RequestContext } from "../../platform/http/endpoint";
import { declineRequests } from "./decline-requests";
import { getEquipment } from "./equipment-queries";
import { lockEquipment } from "./lock-equipment";

export async function startMaintenance(
  context: CommandContext<typeof equipmentRoutes.startMaintenance>,
): Promise<Equipment> {
  const { transaction, actor, params, body } = context;
  const equipment = await lockEquipment(context, params.id);
  const { id, status, condition } = equipment;
  if (status === "assigned") throw new ApiError("equipment_assigned");
  if (status !== "available") throw new ApiError("invalid_state");

  await transaction
    .updateTable("equipment")
    .set({ status: "under_maintenance" })
    .where("id", "=", id)
    .execute();
  await declineRequests(context, equipment, { reason: "out_of_service" });
  await insertMaintenanceEntry(context, id, { kind: "started", condition, notes: body.notes });
  return getEquipment(transaction, actor, id);
}

export async function finishMaintenance(
  context: CommandContext<typeof equipmentRoutes.finishMaintenance>,
): Promise<Equipment> {
  const { transaction, actor, params, body } = context;
  const { id, status } = await lockEquipment(context, params.id);
  if (status !== "under_maintenance") throw new ApiError("invalid_state");

  await transaction
    .updateTable("equipment")
    .set({ status: "available", condition: body.condition })
    .where("id", "=", id)
    .execute();
  await insertMaintenanceEntry(context, id, { kind: "finished", ...body });
  return getEquipment(transaction, actor, id);
}

export async function insertMaintenanceEntry(
  { transaction, actor }: CompanyTransactionContext,
  equipmentId: string,
  entry: Pick<MaintenanceEntry, "kind" | "condition" | "notes">,
): Promise<void> {
  await transaction
    .insertInto("maintenanceEntries")
    .values({ ...entry, equipmentId, companyId: actor.companyId, actorId: actor.userId })
    .execute();
}

export async function listMaintenanceEntries({
  database,
  actor,
  params,
  query,
}: RequestContext<typeof equipmentRoutes.listMaintenanceEntries>): Promise<Page<MaintenanceEntry>> {
  const equipment = await getEquipment(database, actor, params.id);
  const entries = database
    .selectFrom("maintenanceEntries as entry")
    .innerJoin("users", "users.id", "entry.actorId")
    .select(["entry.id", "kind", "condition", "notes", "at", "users.displayName as actorName"])
    .where("equipmentId", "=", equipment.id)
    .orderBy("at", "desc")
    .orderBy("entry.id", "desc");
  return fetchPage(entries, query);
}
