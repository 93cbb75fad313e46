import { z } from "zod";

import { calendarDateValue, idValue, instantValue } from "../api/response-fields";

export const EQUIPMENT_STATUSES = ["available", "assigned", "under_maintenance"] as const;
/** From best to worst, which is also the sort order. */
export const EQUIPMENT_CONDITIONS = ["excellent", "good", "normal", "fair", "damaged"] as const;

export const conditionSchema = z.enum(EQUIPMENT_CONDITIONS);

export const equipmentSchema = z.object({
  id: idValue,
  companyId: idValue,
  name: z.string(),
  serial: z.string(),
  warehouseId: idValue,
  warehouseName: z.string(),
  status: z.enum(EQUIPMENT_STATUSES),
  condition: conditionSchema,
  holderId: idValue.nullable(),
  holderName: z.string().nullable(),
  /** The approved usage, while the status is assigned. */
  usageId: idValue.nullable(),
  expectedReturn: calendarDateValue.nullable(),
  openRequestCount: z.number(),
  /** The caller's open request. */
  ownRequestId: idValue.nullable(),
});

export const usageSchema = z.object({
  id: idValue,
  equipmentId: idValue,
  requesterId: idValue,
  requesterName: z.string(),
  state: z.enum(["requested", "approved", "declined", "returned"]),
  expectedReturn: calendarDateValue,
  checkoutSignatureId: idValue,
  conditionOut: conditionSchema,
  requestedAt: instantValue,
  decidedAt: instantValue.nullable(),
  decidedByName: z.string().nullable(),
  declineReason: z
    .enum(["refused", "withdrawn", "assigned_elsewhere", "out_of_service", "requester_deactivated"])
    .nullable(),
  returnSignatureId: idValue.nullable(),
  conditionIn: conditionSchema.nullable(),
  returnedAt: instantValue.nullable(),
  /** The signer of the return: the holder, or the manager who checked the equipment in. */
  returnedBy: idValue.nullable(),
  returnedByName: z.string().nullable(),
  /** Entered with the decline, return or check-in that ended the usage. */
  notes: z.string(),
});

export const checkoutRequestSchema = usageSchema.extend({
  equipmentName: z.string(),
  equipmentSerial: z.string(),
  /** The open requests for the same equipment, including this one. */
  openRequestCount: z.number(),
});

export const maintenanceEntrySchema = z.object({
  id: idValue,
  kind: z.enum(["started", "returned_damaged", "finished"]),
  condition: conditionSchema,
  notes: z.string(),
  actorName: z.string(),
  at: instantValue,
});

export const signatureSchema = z.object({
  id: idValue,
  pngBase64: z.string(),
  signerId: idValue,
  at: instantValue,
});

export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];
export type EquipmentCondition = (typeof EQUIPMENT_CONDITIONS)[number];
export type Equipment = z.infer<typeof equipmentSchema>;
export type Usage = z.infer<typeof usageSchema>;
export type DeclineReason = NonNullable<Usage["declineReason"]>;
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;
export type MaintenanceEntry = z.infer<typeof maintenanceEntrySchema>;
export type Signature = z.infer<typeof signatureSchema>;
