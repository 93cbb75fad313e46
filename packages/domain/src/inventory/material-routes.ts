import { z } from "zod";

import { requirePermission } from "../api/access";
import { createPageSchema, pageQuery, searchPageQuery } from "../api/pagination";
import {
  booleanQueryField,
  createUniqueArrayField,
  idField,
  idParams,
  priceField,
  quantityField,
} from "../api/request-fields";
import {
  emptyResponse,
  idValue,
  instantValue,
  moneyValue,
  quantityValue,
} from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";
import { LEDGER_ENTRY_TYPES } from "./ledger";
import {
  expectedQuantityField,
  materialNameField,
  MAX_STOCK_LINES,
  skuField,
  unitField,
} from "./material-fields";

const MATERIAL_SORT_KEYS = ["name", "sku", "unitPrice", "quantity"] as const;

const stockLevelSchema = z.object({
  warehouseId: idValue,
  warehouseName: z.string(),
  quantity: quantityValue,
  expectedQuantity: quantityValue
    .optional()
    .describe(
      "Equal to `quantity`, so that an entry sent back in a PATCH carries the figure that was read",
    ),
  minimumQuantity: quantityValue,
});

export const materialSchema = z.object({
  id: idValue,
  companyId: idValue,
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  unitPrice: moneyValue,
  stock: z.array(stockLevelSchema),
});

const materialDetailSchema = materialSchema.extend({ isUnitFixed: z.boolean() });

const jobReferenceSchema = z.object({ id: idValue, title: z.string() });

const materialJobSchema = jobReferenceSchema.extend({ quantity: quantityValue });

const historyEntrySchema = z.object({
  id: idValue,
  type: z.enum(LEDGER_ENTRY_TYPES),
  warehouseId: idValue,
  warehouseName: z.string(),
  quantityChange: quantityValue,
  balanceAfter: quantityValue,
  unitPrice: moneyValue,
  note: z.string(),
  job: jobReferenceSchema.nullable().describe("Also null when the caller may not see the job"),
  performedBy: idValue,
  performedByName: z.string(),
  at: instantValue,
});

export type StockLevel = z.infer<typeof stockLevelSchema>;
export type Material = z.infer<typeof materialSchema>;
export type MaterialDetail = z.infer<typeof materialDetailSchema>;
export type MaterialJob = z.infer<typeof materialJobSchema>;
export type MaterialHistoryEntry = z.infer<typeof historyEntrySchema>;

const materialFields = z.object({
  name: materialNameField,
  sku: skuField,
  unit: unitField,
  unitPrice: priceField,
});

const openingStockFields = z.object({
  warehouseId: idField,
  quantity: quantityField.optional(),
  minimumQuantity: quantityField.optional().describe("Stock below it is low; 0 sets no minimum"),
});

const stockEditFields = openingStockFields.extend({
  expectedQuantity: expectedQuantityField
    .optional()
    .describe(
      "The stock that `quantity` replaces; needed unless the stock is 0 or the caller was the last to set it",
    ),
});

export const materialRoutes = {
  listMaterials: defineRoute({
    method: "GET",
    path: "/materials",
    summary: "List materials with their stock, searching names and SKUs",
    access: requirePermission("inventory", "view"),
    topics: ["inventory", "warehouses"],
    query: searchPageQuery.extend({
      warehouseId: idField.optional(),
      lowStock: booleanQueryField.default(false),
      ...createSortFields(MATERIAL_SORT_KEYS, "name", "asc"),
    }),
    response: createPageSchema(materialSchema),
  }),
  getMaterial: defineRoute({
    method: "GET",
    path: "/materials/:id",
    summary: "Get a material with its stock",
    access: requirePermission("inventory", "view"),
    topics: ["inventory", "warehouses"],
    params: idParams,
    response: materialDetailSchema,
  }),
  createMaterial: defineRoute({
    method: "POST",
    path: "/materials",
    summary: "Create a material with its opening stock",
    access: requirePermission("inventory", "create"),
    topics: ["inventory"],
    body: materialFields.extend({ stock: createStockField(openingStockFields).default([]) }),
    response: materialDetailSchema,
  }),
  updateMaterial: defineRoute({
    method: "PATCH",
    path: "/materials/:id",
    summary: "Change a material; warehouses that `stock` leaves out are untouched",
    access: requirePermission("inventory", "edit"),
    topics: ["inventory", "jobs"],
    params: idParams,
    body: materialFields.partial().extend({ stock: createStockField(stockEditFields).default([]) }),
    response: materialDetailSchema,
  }),
  deleteMaterial: defineRoute({
    method: "DELETE",
    path: "/materials/:id",
    summary: "Archive a material that has no stock and that no unfinished job can return",
    access: requirePermission("inventory", "delete"),
    topics: ["inventory"],
    params: idParams,
    response: emptyResponse,
  }),
  listMaterialJobs: defineRoute({
    method: "GET",
    path: "/materials/:id/jobs",
    summary: "List the unfinished jobs that have a material out, newest first",
    access: requirePermission("inventory", "view"),
    topics: ["inventory", "jobs"],
    params: idParams,
    query: pageQuery,
    response: createPageSchema(materialJobSchema).extend({
      totalQuantity: quantityValue,
      hiddenQuantity: quantityValue.describe("The part that is on jobs the caller may not see"),
    }),
  }),
  listMaterialHistory: defineRoute({
    method: "GET",
    path: "/materials/:id/history",
    summary: "List a material's ledger entries, newest first",
    access: requirePermission("inventory", "view"),
    topics: ["inventory", "jobs"],
    params: idParams,
    query: pageQuery.extend({ warehouseId: idField.optional() }),
    response: createPageSchema(historyEntrySchema),
  }),
};

function createStockField<Level extends z.ZodType<{ warehouseId: string }>>(
  levelSchema: Level,
): z.ZodArray<Level> {
  return createUniqueArrayField(levelSchema, MAX_STOCK_LINES, (level) => level.warehouseId);
}
