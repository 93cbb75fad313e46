import { z } from "zod";

import { idValue, instantValue, moneyValue, quantityValue } from "../api/response-fields";
import { documentMimeSchema, documentSchema } from "../documents/document-schemas";

export const EDITABLE_JOB_FIELDS = [
  "title",
  "address",
  "customerName",
  "customerPhone",
  "plannedStart",
  "warehouseIds",
  "memberIds",
] as const;

export type EditableJobField = (typeof EDITABLE_JOB_FIELDS)[number];

const entrySchema = z.object({
  id: idValue,
  jobId: idValue,
  actorId: idValue,
  actorName: z.string(),
  at: instantValue,
});

const emptyPayload = z.object({});
const updatePayload = z.object({ fields: z.array(z.enum(EDITABLE_JOB_FIELDS)) });
const reviewPayload = z.object({ notes: z.string() });
const punchItemPayload = z.object({ title: z.string() });
const movementPayload = z.object({
  materialName: z.string(),
  warehouseName: z.string(),
  quantity: quantityValue,
  unit: z.string(),
  unitPrice: moneyValue,
});
const documentPayload = z.object({
  documentId: idValue,
  name: z.string(),
  mime: documentMimeSchema,
});

/** An entry stores a kind and its values, and the app renders it in the reader's language. */
export const jobActivitySchema = z.discriminatedUnion("kind", [
  entrySchema.extend({ kind: z.literal("job_created"), payload: emptyPayload }),
  entrySchema.extend({ kind: z.literal("job_updated"), payload: updatePayload }),
  entrySchema.extend({ kind: z.literal("job_started"), payload: emptyPayload }),
  entrySchema.extend({ kind: z.literal("job_sent_to_qc"), payload: emptyPayload }),
  entrySchema.extend({ kind: z.literal("job_deleted"), payload: emptyPayload }),
  entrySchema.extend({ kind: z.literal("qc_approved"), payload: reviewPayload }),
  entrySchema.extend({ kind: z.literal("qc_rejected"), payload: reviewPayload }),
  entrySchema.extend({
    kind: z.literal("punch_item_fixed"),
    payload: punchItemPayload.extend({ note: z.string() }),
  }),
  entrySchema.extend({ kind: z.literal("punch_item_reopened"), payload: punchItemPayload }),
  entrySchema.extend({ kind: z.literal("plan_updated"), payload: emptyPayload }),
  entrySchema.extend({ kind: z.literal("material_pulled"), payload: movementPayload }),
  entrySchema.extend({ kind: z.literal("material_returned"), payload: movementPayload }),
  entrySchema.extend({ kind: z.literal("note_added"), payload: z.object({ text: z.string() }) }),
  entrySchema.extend({
    kind: z.literal("document_added"),
    payload: documentPayload,
    document: documentSchema.optional().meta({ description: "Absent after its removal" }),
  }),
  entrySchema.extend({ kind: z.literal("document_removed"), payload: documentPayload }),
]);

export type JobActivity = z.infer<typeof jobActivitySchema>;

/** The kind and payload of an entry, without the fields that the server fills in. */
export type JobEvent = {
  [Entry in JobActivity as Entry["kind"]]: Pick<Entry, "kind" | "payload">;
}[JobActivity["kind"]];
