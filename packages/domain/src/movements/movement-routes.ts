import { z } from "zod";

import { requirePermission } from "../api/access";
import { createPageSchema, optionalLimitQuery, searchPageQuery } from "../api/pagination";
import {
  createUniqueArrayField,
  idField,
  idParams,
  positiveQuantityField,
  quantityField,
  versionField,
} from "../api/request-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";
import { serializeStockKey, type StockKey } from "../inventory/ledger";
import { MAX_STOCK_LINES } from "../inventory/material-fields";
import {
  jobLineSchema,
  jobMaterialsSchema,
  MOVEMENT_TYPES,
  movementResultSchema,
  movementSchema,
} from "./movement-schemas";

/** A job can have more lines out than one load or plan holds. */
const MAX_LEFTOVER_LINES = 5000;
const VIEW_ACCESS = requirePermission("jobs", "view");

const lineFields = z.object({
  materialId: idField,
  warehouseId: idField,
  quantity: positiveQuantityField,
});

const checkedLineFields = lineFields.extend({
  expectedNetQuantity: quantityField
    .optional()
    .describe("The line's net quantity as the caller saw it; any other current figure gives 409"),
});

const leftoverLineFields = checkedLineFields.extend({
  quantity: quantityField.describe("0 when the line was used up"),
});

const movementsSchema = z.object({ movements: z.array(movementSchema) });

const MOVEMENT_SORT_KEYS = [
  "at",
  "material",
  "type",
  "warehouse",
  "performer",
  "quantity",
  "unitPrice",
  "cost",
] as const;

export type MovementSortKey = (typeof MOVEMENT_SORT_KEYS)[number];

export const movementRoutes = {
  listMovements: defineRoute({
    method: "GET",
    path: "/jobs/:id/movements",
    summary: "List a job's pulls and returns, by default newest first",
    access: VIEW_ACCESS,
    topics: ["jobs"],
    params: idParams,
    query: searchPageQuery.extend({ ...createSortFields(MOVEMENT_SORT_KEYS, "at", "desc") }),
    response: createPageSchema(movementSchema),
  }),
  getJobMaterials: defineRoute({
    method: "GET",
    path: "/jobs/:id/materials",
    summary: "Get a job's net lines, with planned against used",
    access: VIEW_ACCESS,
    topics: ["jobs", "inventory"],
    params: idParams,
    query: optionalLimitQuery,
    response: createPageSchema(jobLineSchema).extend(jobMaterialsSchema.shape),
  }),
  createMovement: defineRoute({
    method: "POST",
    path: "/jobs/:id/movements",
    summary: "Pull or return material (inventory.view, and on the team or inventory.edit)",
    access: VIEW_ACCESS,
    topics: ["jobs", "inventory"],
    params: idParams,
    body: lineFields.extend({ type: z.enum(MOVEMENT_TYPES) }),
    response: movementResultSchema,
  }),
  createLoad: defineRoute({
    method: "POST",
    path: "/jobs/:id/loads",
    summary: "Pull several lines, all or none",
    access: VIEW_ACCESS,
    topics: ["jobs", "inventory"],
    params: idParams,
    body: z.object({ lines: createLinesField(checkedLineFields).min(1) }),
    response: movementsSchema,
  }),
  returnLeftovers: defineRoute({
    method: "POST",
    path: "/jobs/:id/leftovers",
    summary: "Return unused material and send the job to QC, both or neither",
    access: VIEW_ACCESS,
    topics: ["jobs", "inventory"],
    params: idParams,
    body: z.object({
      lines: createLinesField(leftoverLineFields, MAX_LEFTOVER_LINES),
      version: versionField,
    }),
    response: movementsSchema,
  }),
  replacePlan: defineRoute({
    method: "PUT",
    path: "/jobs/:id/plan",
    summary: "Replace a job's material plan",
    access: requirePermission("jobs", "edit"),
    topics: ["jobs"],
    params: idParams,
    body: z.object({
      lines: createLinesField(lineFields),
      expectedLines: createLinesField(lineFields)
        .optional()
        .describe("The plan as the caller saw it; any other current plan gives 409"),
    }),
    response: jobMaterialsSchema,
  }),
};

function createLinesField<Line extends z.ZodType<StockKey>>(
  lineSchema: Line,
  maxLineCount = MAX_STOCK_LINES,
): z.ZodArray<Line> {
  return createUniqueArrayField(lineSchema, maxLineCount, serializeStockKey);
}
