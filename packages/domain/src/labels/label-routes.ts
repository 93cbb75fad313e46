import { z } from "zod";

import { requirePermission } from "../api/access";
import { idField } from "../api/request-fields";
import { defineRoute } from "../api/route";
import { paperSizeSchema } from "../printing/paper-size";
import { countLabelsPerSheet } from "./label-sheets";

export const MAX_LABEL_COUNT = 500;

const labelRequestSchema = z
  .object({
    ids: z.array(idField).min(1).max(MAX_LABEL_COUNT).describe("One label each, in this order"),
    paperSize: paperSizeSchema,
    startPosition: z.int().min(1).default(1).describe("The first free label of the first sheet"),
  })
  .superRefine(({ paperSize, startPosition }, context) => {
    const maximum = countLabelsPerSheet(paperSize);
    if (startPosition <= maximum) return;
    context.addIssue({ code: "too_big", origin: "number", maximum, path: ["startPosition"] });
  });

export type LabelRequest = z.infer<typeof labelRequestSchema>;

// These change nothing. They use POST because `ids` can exceed the length limit of a URL.
export const labelRoutes = {
  printMaterialLabels: defineRoute({
    method: "POST",
    path: "/labels/materials.pdf",
    summary: "Download sheets of QR labels for materials",
    access: requirePermission("inventory", "edit"),
    topics: [],
    body: labelRequestSchema,
    responseContentType: "application/pdf",
  }),
  printEquipmentLabels: defineRoute({
    method: "POST",
    path: "/labels/equipment.pdf",
    summary: "Download sheets of QR labels for equipment",
    access: requirePermission("equipment", "edit"),
    topics: [],
    body: labelRequestSchema,
    responseContentType: "application/pdf",
  }),
};
