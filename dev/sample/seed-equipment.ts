import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment, EquipmentCondition } from "@ridgeboard/domain/equipment/equipment-schemas";
import type pg from "pg";

import { backdateEquipmentHistory } from "./backdate-equipment-history";
import { drawSignature } from "./draw-signature";
import { getItemAt, type SampleMember, type SampleTeam } from "./sample-context";
import { SAMPLE_EQUIPMENT, type SampleEquipmentState } from "./sample-equipment";
import type { SampleInventory } from "./seed-inventory";

export async function seedEquipment(
  team: SampleTeam,
  { warehouseIds }: SampleInventory,
  databaseClient: pg.Client,
): Promise<void> {
  const overdueEquipmentIds: string[] = [];
  await Promise.all(
    SAMPLE_EQUIPMENT.map(async ([name, serial, condition, state], index) => {
      const equipment = await team.manager.call(equipmentRoutes.createEquipment, {
        body: { name, serial, condition, warehouseId: getItemAt(warehouseIds, index) },
      });
      if (state !== "unused") await seedHistory(team, equipment, state, index);
      if (state === "overdue") overdueEquipmentIds.push(equipment.id);
    }),
  );
  await backdateEquipmentHistory(databaseClient, overdueEquipmentIds);
}

async function seedHistory(
  { manager, workers, timeZone }: SampleTeam,
  equipment: Equipment,
  state: SampleEquipmentState,
  workerIndex: number,
): Promise<void> {
  const params = { id: equipment.id };
  const worker = getItemAt(workers, workerIndex);

  async function requestCheckout(requester: SampleMember, dayCount = 5): Promise<{ id: string }> {
    const expectedReturn = addDays(getToday(timeZone), dayCount);
    const signature = await drawSignature(requester.displayName);
    return requester.call(equipmentRoutes.requestCheckout, {
      params,
      body: { expectedReturn, signature },
    });
  }

  async function assignEquipment(holder: SampleMember, dayCount?: number): Promise<{ id: string }> {
    const { id } = await requestCheckout(holder, dayCount);
    return manager.call(equipmentRoutes.approveRequest, { params: { id }, body: {} });
  }

  async function addFinishedUsage(
    holder: SampleMember,
    condition: EquipmentCondition,
    notes = "",
  ): Promise<void> {
    const { id } = await assignEquipment(holder, 0);
    const signature = await drawSignature(holder.displayName);
    await holder.call(equipmentRoutes.returnEquipment, {
      params: { id },
      body: { condition, notes, signature },
    });
  }

  await addFinishedUsage(getItemAt(workers, workerIndex + 3), equipment.condition);
  switch (state) {
    case "requested":
      await requestCheckout(worker);
      break;
    case "requestedTwice":
      await requestCheckout(worker);
      await requestCheckout(getItemAt(workers, workerIndex + 1), 3);
      break;
    case "declined":
      await manager.call(equipmentRoutes.declineRequest, {
        params: { id: (await requestCheckout(worker)).id },
        body: { notes: "Booked for a leak survey all week." },
      });
      break;
    case "assigned":
    case "overdue":
      await assignEquipment(worker);
      break;
    case "dueTomorrow":
      await assignEquipment(worker, 1);
      break;
    case "inMaintenance":
      await manager.call(equipmentRoutes.startMaintenance, {
        params,
        body: { notes: "200-hour service: oil, filter and spark plug." },
      });
      break;
    case "returnedDamaged":
      await addFinishedUsage(worker, "damaged", "The regulator leaks and it won't hold pressure.");
      break;
    case "repaired":
      await addFinishedUsage(worker, "damaged", "The blade chipped on a hidden fastener.");
      await manager.call(equipmentRoutes.finishMaintenance, {
        params,
        body: { condition: "good", notes: "Fitted a new blade and made a test cut." },
      });
      break;
  }
}
