import { randomUUID } from "node:crypto";

import { addDays, getToday } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import sharp from "sharp";

import { updateMember } from "./people-fixtures";
import { createWarehouse } from "./warehouse-fixtures";

const STROKE = `<path d="M60 220Q160 20 240 160T520 100" fill="none" stroke="black" stroke-width="5"/>`;

/** Renders `svgContent` on a transparent 600 × 300 canvas, as a base64 PNG. */
export async function createSignature(svgContent = STROKE) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">${svgContent}</svg>`;
  return (await sharp(Buffer.from(svg)).png().toBuffer()).toString("base64");
}

/** Also creates a warehouse unless `fields` has a `warehouseId`. */
export async function createEquipment(member, fields = {}) {
  const warehouseId = fields.warehouseId ?? (await createWarehouse(member)).id;
  const serial = `SN-${randomUUID().slice(0, 8)}`;
  return member.call(equipmentRoutes.createEquipment, {
    body: { name: "Hot-air welder", serial, condition: "good", ...fields, warehouseId },
  });
}

/** Resolves with the usage. It is due in a week unless `fields` has an `expectedReturn`. */
export async function requestCheckout(requester, equipment, fields = {}) {
  const expectedReturn = addDays(getToday("UTC"), 7);
  return requester.call(equipmentRoutes.requestCheckout, {
    params: { id: equipment.id },
    body: { expectedReturn, signature: await createSignature(), ...fields },
  });
}

export function approveRequest(manager, usage, fields = {}) {
  return manager.call(equipmentRoutes.approveRequest, { params: { id: usage.id }, body: fields });
}

/** Requests and approves a checkout, and resolves with the usage. */
export async function assignEquipment(manager, holder, equipment, fields = {}) {
  return approveRequest(manager, await requestCheckout(holder, equipment, fields));
}

export async function returnEquipment(holder, usage, fields = {}) {
  return holder.call(equipmentRoutes.returnEquipment, {
    params: { id: usage.id },
    body: { condition: "good", signature: await createSignature(), ...fields },
  });
}

export function getEquipment(member, equipment) {
  return member.call(equipmentRoutes.getEquipment, { params: { id: equipment.id } });
}

export async function listUsages(member, equipment) {
  return (await member.call(equipmentRoutes.listUsages, { params: { id: equipment.id } })).items;
}

/** Writes the database directly, because the API refuses a date in the past. */
export async function setExpectedReturn(server, usage, expectedReturn) {
  await server.database
    .updateTable("equipmentUsages")
    .set({ expectedReturn })
    .where("id", "=", usage.id)
    .execute();
}

/** The QC role has no equipment permission. */
export async function revokeEquipmentAccess(company, member) {
  await updateMember(company.admin, member.id, { roleId: await company.getRoleId("qc") });
}
