import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";

import { createStockedMaterial } from "./inventory-fixtures";
import { createJob } from "./job-fixtures";
import { createWarehouse } from "./warehouse-fixtures";

/** A Created job with one worker and one warehouse, which holds `stock` of one material. */
export async function createStockedJob(company, stock = "100", materialFields = {}) {
  const { admin } = company;
  const worker = await company.addMember("worker");
  const warehouse = await createWarehouse(admin);
  const material = await createStockedMaterial(admin, warehouse, stock, materialFields);
  const job = await createJob(admin, { warehouseIds: [warehouse.id], memberIds: [worker.id] });
  return { company, admin, worker, warehouse, material, job };
}

export function buildLine(material, warehouse, quantity) {
  return { materialId: material.id, warehouseId: warehouse.id, quantity };
}

/** `target` has `job`, `material` and `warehouse`. `options` may hold an `idempotencyKey`. */
export function pullMaterial(member, target, quantity, options = {}) {
  return createMovement(member, "pull", target, quantity, options);
}

export function returnMaterial(member, target, quantity, options = {}) {
  return createMovement(member, "return", target, quantity, options);
}

export function loadMaterials(member, job, lines) {
  return member.call(movementRoutes.createLoad, { params: { id: job.id }, body: { lines } });
}

export function returnLeftovers(member, job, lines) {
  const body = { lines, version: job.version };
  return member.call(movementRoutes.returnLeftovers, { params: { id: job.id }, body });
}

export function replacePlan(member, job, lines, expectedLines = undefined) {
  const body = { lines, expectedLines };
  return member.call(movementRoutes.replacePlan, { params: { id: job.id }, body });
}

export function getJobMaterials(member, job) {
  return member.call(movementRoutes.getJobMaterials, { params: { id: job.id } });
}

/** Resolves with up to 100 movements, newest first. */
export async function listMovements(member, job) {
  const input = { params: { id: job.id }, query: { limit: 100 } };
  return (await member.call(movementRoutes.listMovements, input)).items;
}

function createMovement(member, type, { job, material, warehouse }, quantity, options) {
  const body = { type, ...buildLine(material, warehouse, quantity) };
  return member.call(movementRoutes.createMovement, { params: { id: job.id }, body }, options);
}
