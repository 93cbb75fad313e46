import { z } from "zod";

import { MEMBER_ACCESS, requirePermission, requireRole } from "../api/access";
import { createPageSchema, pageQuery, searchPageQuery } from "../api/pagination";
import {
  booleanQueryField,
  calendarDateField,
  createMultilineField,
  idField,
  idParams,
} from "../api/request-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";
import { createIssue } from "../errors/field-errors";
import { equipmentNameField, serialField } from "./equipment-fields";
import {
  checkoutRequestSchema,
  conditionSchema,
  EQUIPMENT_STATUSES,
  equipmentSchema,
  maintenanceEntrySchema,
  signatureSchema,
  usageSchema,
} from "./equipment-schemas";

const EQUIPMENT_SORT_KEYS = [
  "name",
  "serial",
  "warehouse",
  "status",
  "condition",
  "holder",
  "expectedReturn",
] as const;

export type EquipmentSortKey = (typeof EQUIPMENT_SORT_KEYS)[number];

const REQUEST_SORT_KEYS = ["equipment", "requestedAt", "expectedReturn"] as const;

export type RequestSortKey = (typeof REQUEST_SORT_KEYS)[number];

/** Every role passes, because the handlers decide per record. */
const VIEWER_OR_HOLDER_ACCESS = requireRole("equipment.view, or the holder", () => true);
const EDITOR_ACCESS = requirePermission("equipment", "edit");

const equipmentBody = z.object({
  name: equipmentNameField,
  serial: serialField,
  warehouseId: idField,
  condition: conditionSchema,
});

const notesField = createMultilineField(1000);

const signatureField = z
  .string()
  .refine((value) => value !== "", createIssue("signature_blank"))
  .meta({ description: "A base64-encoded PNG of dark ink on a light or transparent background" });

const returnBody = z.object({ condition: conditionSchema, signature: signatureField });

export const equipmentRoutes = {
  listEquipment: defineRoute({
    method: "GET",
    path: "/equipment",
    summary: "List equipment. Without equipment.view, holderId must be the caller's id",
    access: VIEWER_OR_HOLDER_ACCESS,
    topics: ["equipment"],
    query: searchPageQuery.extend({
      status: z.enum(EQUIPMENT_STATUSES).optional(),
      holderId: idField.optional(),
      overdue: booleanQueryField.default(false),
      ...createSortFields(EQUIPMENT_SORT_KEYS, "name", "asc"),
    }),
    response: createPageSchema(equipmentSchema),
  }),
  getEquipment: defineRoute({
    method: "GET",
    path: "/equipment/:id",
    summary: "Get one piece of equipment",
    access: VIEWER_OR_HOLDER_ACCESS,
    topics: ["equipment"],
    params: idParams,
    response: equipmentSchema,
  }),
  createEquipment: defineRoute({
    method: "POST",
    path: "/equipment",
    summary: "Add equipment",
    access: requirePermission("equipment", "create"),
    topics: ["equipment"],
    body: equipmentBody,
    response: equipmentSchema,
  }),
  updateEquipment: defineRoute({
    method: "PATCH",
    path: "/equipment/:id",
    summary: "Change the name, serial, warehouse or condition",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: equipmentBody.partial(),
    response: equipmentSchema,
  }),
  archiveEquipment: defineRoute({
    method: "DELETE",
    path: "/equipment/:id",
    summary: "Archive equipment that is not assigned, and decline its open requests",
    access: requirePermission("equipment", "delete"),
    topics: ["equipment"],
    params: idParams,
    response: equipmentSchema,
  }),
  listMaintenanceEntries: defineRoute({
    method: "GET",
    path: "/equipment/:id/maintenance",
    summary: "List the maintenance log, newest first",
    access: requirePermission("equipment", "view"),
    topics: ["equipment"],
    params: idParams,
    query: pageQuery,
    response: createPageSchema(maintenanceEntrySchema),
  }),
  startMaintenance: defineRoute({
    method: "POST",
    path: "/equipment/:id/maintenance/start",
    summary: "Set available equipment under maintenance, and decline its open requests",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: z.object({ notes: notesField.min(1) }),
    response: equipmentSchema,
  }),
  finishMaintenance: defineRoute({
    method: "POST",
    path: "/equipment/:id/maintenance/finish",
    summary: "Put equipment back in service",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: z.object({ condition: conditionSchema.exclude(["damaged"]), notes: notesField.min(1) }),
    response: equipmentSchema,
  }),
  listUsages: defineRoute({
    method: "GET",
    path: "/equipment/:id/usages",
    summary: "List the usage history, newest first. Without equipment.view, only the caller's",
    access: VIEWER_OR_HOLDER_ACCESS,
    topics: ["equipment"],
    params: idParams,
    query: searchPageQuery,
    response: createPageSchema(usageSchema),
  }),
  requestCheckout: defineRoute({
    method: "POST",
    path: "/equipment/:id/usages",
    summary: "Request the checkout of available equipment",
    access: requirePermission("equipment", "view"),
    topics: ["equipment"],
    params: idParams,
    body: z.object({ expectedReturn: calendarDateField, signature: signatureField }),
    response: usageSchema,
  }),
  listCheckoutRequests: defineRoute({
    method: "GET",
    path: "/equipment-requests",
    summary: "List the open requests, by default oldest first",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    query: pageQuery.extend(createSortFields(REQUEST_SORT_KEYS, "requestedAt", "asc")),
    response: createPageSchema(checkoutRequestSchema),
  }),
  approveRequest: defineRoute({
    method: "POST",
    path: "/usages/:id/approve",
    summary: "Assign the equipment to the requester, and decline the other requests",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: z.object({ expectedReturn: calendarDateField.optional() }),
    response: usageSchema,
  }),
  declineRequest: defineRoute({
    method: "POST",
    path: "/usages/:id/decline",
    summary: "Decline an open request",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: z.object({ notes: notesField.default("") }),
    response: usageSchema,
  }),
  withdrawRequest: defineRoute({
    method: "POST",
    path: "/usages/:id/withdraw",
    summary: "Withdraw the caller's own open request",
    access: MEMBER_ACCESS,
    topics: ["equipment"],
    params: idParams,
    response: usageSchema,
  }),
  changeReturnDate: defineRoute({
    method: "PATCH",
    path: "/usages/:id",
    summary: "Change the expected return date of an approved usage",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: z.object({ expectedReturn: calendarDateField }),
    response: usageSchema,
  }),
  returnEquipment: defineRoute({
    method: "POST",
    path: "/usages/:id/return",
    summary: "Return equipment that the caller holds",
    access: MEMBER_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: returnBody.extend({ notes: notesField.default("") }),
    response: usageSchema,
  }),
  checkInEquipment: defineRoute({
    method: "POST",
    path: "/usages/:id/check-in",
    summary: "Return equipment for its holder, with the caller's signature and a reason in notes",
    access: EDITOR_ACCESS,
    topics: ["equipment"],
    params: idParams,
    body: returnBody.extend({ notes: notesField.min(1) }),
    response: usageSchema,
  }),
  getSignature: defineRoute({
    method: "GET",
    path: "/signatures/:id",
    summary: "Get a signature, as its signer or with equipment.edit",
    access: MEMBER_ACCESS,
    topics: [],
    params: idParams,
    response: signatureSchema,
  }),
};
