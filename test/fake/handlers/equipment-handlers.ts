import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import {
  assertReturnDateNotPast,
  canViewEquipment,
  canViewSignature,
  getStatusAfterReturn,
  isOverdue,
} from "@ridgeboard/domain/equipment/equipment-rules";
import { ApiError, createFieldError } from "@ridgeboard/domain/errors/api-error";
import { matchesSearch } from "@ridgeboard/domain/text/search";

import { defineHandler } from "../define-handler";
import { paginateRows } from "../paginate-rows";

const NEW_USAGE = {
  state: "requested",
  notes: "",
  decidedAt: null,
  decidedByName: null,
  declineReason: null,
  returnSignatureId: null,
  conditionIn: null,
  returnedAt: null,
  returnedBy: null,
  returnedByName: null,
};

/** Signatures are stored as sent, without the server's check for ink. */
export const equipmentHandlers = [
  defineHandler(equipmentRoutes.listEquipment, ({ database, actor, query }) => {
    if (!canViewEquipment(actor, query.holderId)) throw new ApiError("forbidden");
    const matches = selectEquipment(database, actor)
      .filter(({ name, serial }) => matchesSearch(`${name} ${serial}`, query.q))
      .filter(({ status }) => !query.status || status === query.status)
      .filter(({ holderId }) => !query.holderId || holderId === query.holderId)
      .filter((row) => !query.overdue || isOverdue(row.expectedReturn, getToday(actor.timeZone)))
      .sort((first, second) => first.name.localeCompare(second.name));
    return paginateRows(matches, query);
  }),

  defineHandler(equipmentRoutes.getEquipment, ({ database, actor, params }) =>
    getEquipment(database, actor, params.id),
  ),

  defineHandler(equipmentRoutes.createEquipment, ({ database, actor, body }) => {
    const { companyId } = actor;
    database.findOrThrow("warehouses", { id: body.warehouseId, companyId, archived: false });
    const serials = selectEquipment(database, actor).map(({ serial }) => serial.toLowerCase());
    if (serials.includes(body.serial.toLowerCase()))
      throw createFieldError("serial", "duplicate_serial");
    const { id } = database.insert("equipment", { ...body, companyId, status: "available" });
    return getEquipment(database, actor, id);
  }),

  defineHandler(equipmentRoutes.listUsages, ({ database, actor, params, query }) => {
    const usages = database
      .select("usages", { equipmentId: getEquipment(database, actor, params.id).id })
      .filter((usage) => canViewEquipment(actor, usage.requesterId));
    return paginateRows(usages.reverse(), query);
  }),

  defineHandler(equipmentRoutes.listCheckoutRequests, ({ database, actor, query }) => {
    const requests = database
      .select("usages", { companyId: actor.companyId, state: "requested" })
      .map((usage) => {
        const { name, serial, openRequestCount } = getEquipment(database, actor, usage.equipmentId);
        return { ...usage, equipmentName: name, equipmentSerial: serial, openRequestCount };
      });
    return paginateRows(requests, query);
  }),

  defineHandler(equipmentRoutes.requestCheckout, ({ database, actor, params, body }) => {
    const equipment = getEquipment(database, actor, params.id);
    if (equipment.status !== "available") throw new ApiError("equipment_unavailable");
    assertReturnDateNotPast(body.expectedReturn, actor.timeZone);
    if (equipment.ownRequestId) throw new ApiError("duplicate_request");
    return database.insert("usages", {
      ...NEW_USAGE,
      companyId: actor.companyId,
      equipmentId: equipment.id,
      requesterId: actor.userId,
      requesterName: actor.displayName,
      requestedAt: new Date().toISOString(),
      expectedReturn: body.expectedReturn,
      conditionOut: equipment.condition,
      checkoutSignatureId: insertSignature(database, actor, body.signature),
    });
  }),

  defineHandler(equipmentRoutes.approveRequest, ({ database, actor, params, body }) => {
    assertReturnDateNotPast(body.expectedReturn ?? null, actor.timeZone);
    const usage = decideRequest(database, actor, params.id, { ...body, state: "approved" });
    const { equipmentId } = usage;
    for (const { id } of database.select("usages", { equipmentId, state: "requested" })) {
      decideRequest(database, actor, id, {
        state: "declined",
        declineReason: "assigned_elsewhere",
      });
    }
    database.find("equipment", { id: equipmentId }).status = "assigned";
    return usage;
  }),

  defineHandler(equipmentRoutes.declineRequest, ({ database, actor, params, body }) =>
    decideRequest(database, actor, params.id, {
      ...body,
      state: "declined",
      declineReason: "refused",
    }),
  ),

  defineHandler(equipmentRoutes.returnEquipment, ({ database, actor, params, body }) => {
    const usage = database.findOrThrow("usages", { id: params.id, companyId: actor.companyId });
    if (usage.requesterId !== actor.userId) throw new ApiError("forbidden");
    if (usage.state !== "approved") throw new ApiError("invalid_state");
    Object.assign(database.find("equipment", { id: usage.equipmentId }), {
      condition: body.condition,
      status: getStatusAfterReturn(body.condition),
    });
    return Object.assign(usage, {
      state: "returned",
      notes: body.notes,
      conditionIn: body.condition,
      returnedAt: new Date().toISOString(),
      returnedBy: actor.userId,
      returnedByName: actor.displayName,
      returnSignatureId: insertSignature(database, actor, body.signature),
    });
  }),

  defineHandler(equipmentRoutes.getSignature, ({ database, actor, params }) => {
    const signature = database.findOrThrow("signatures", {
      id: params.id,
      companyId: actor.companyId,
    });
    if (!canViewSignature(actor, signature.signerId)) throw new ApiError("forbidden");
    return signature;
  }),
];

function selectEquipment(database, { companyId, userId }) {
  return database.select("equipment", { companyId }).map((row) => {
    const usage = database.find("usages", { equipmentId: row.id, state: "approved" });
    const requests = database.select("usages", { equipmentId: row.id, state: "requested" });
    return {
      ...row,
      warehouseName: database.find("warehouses", { id: row.warehouseId }).name,
      holderId: usage?.requesterId ?? null,
      holderName: usage?.requesterName ?? null,
      usageId: usage?.id ?? null,
      expectedReturn: usage?.expectedReturn ?? null,
      openRequestCount: requests.length,
      ownRequestId: requests.find((request) => request.requesterId === userId)?.id ?? null,
    };
  });
}

function getEquipment(database, actor, id) {
  const equipment = selectEquipment(database, actor).find((row) => row.id === id);
  if (!canViewEquipment(actor, equipment?.holderId)) throw new ApiError("forbidden");
  if (!equipment) throw new ApiError("not_found");
  return equipment;
}

function decideRequest(database, actor, id, decision) {
  const usage = database.findOrThrow("usages", { id, companyId: actor.companyId });
  if (usage.state !== "requested") throw new ApiError("request_closed");
  return Object.assign(usage, decision, {
    decidedAt: new Date().toISOString(),
    decidedByName: actor.displayName,
  });
}

function insertSignature(database, { companyId, userId }, pngBase64) {
  return database.insert("signatures", {
    companyId,
    pngBase64,
    signerId: userId,
    at: new Date().toISOString(),
  }).id;
}
