import { z } from "zod";

import { requirePermission } from "../api/access";
import {
  createOptionalTextField,
  createUniqueArrayField,
  idField,
  positiveQuantityField,
  priceField,
  quantityField,
} from "../api/request-fields";
import { idValue, quantityValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createIssue } from "../errors/field-errors";
import { expectedQuantityField, MAX_STOCK_LINES } from "./material-fields";

const stockChangesSchema = z.object({
  changes: z.array(
    z.object({
      materialId: idValue,
      warehouseId: idValue,
      quantityChange: quantityValue,
      balanceAfter: quantityValue,
    }),
  ),
});

export type StockChanges = z.infer<typeof stockChangesSchema>;

const noteField = createOptionalTextField(200).default("");
const lineFields = z.object({ materialId: idField, quantity: positiveQuantityField });

export const stockRoutes = {
  receiveStock: defineRoute({
    method: "POST",
    path: "/stock/receipts",
    summary: "Receive a delivery; a line's `unitPrice` becomes the material's price",
    access: requirePermission("inventory", "edit"),
    topics: ["inventory"],
    body: z.object({
      warehouseId: idField,
      reference: noteField,
      lines: createLinesField(lineFields.extend({ unitPrice: priceField.optional() })),
    }),
    response: stockChangesSchema,
  }),
  transferStock: defineRoute({
    method: "POST",
    path: "/stock/transfers",
    summary: "Move stock between two warehouses, all lines or none",
    access: requirePermission("inventory", "edit"),
    topics: ["inventory"],
    body: z
      .object({
        fromWarehouseId: idField,
        toWarehouseId: idField,
        note: noteField,
        lines: createLinesField(lineFields),
      })
      .refine((body) => body.fromWarehouseId !== body.toWarehouseId, {
        ...createIssue("same_warehouse"),
        path: ["toWarehouseId"],
      }),
    response: stockChangesSchema,
  }),
  countStock: defineRoute({
    method: "POST",
    path: "/stock/counts",
    summary: "Set stock to the counted quantities, unless any `expectedQuantity` is out of date",
    access: requirePermission("inventory", "edit"),
    topics: ["inventory"],
    body: z.object({
      warehouseId: idField,
      reason: noteField,
      lines: createLinesField(
        lineFields.extend({ quantity: quantityField, expectedQuantity: expectedQuantityField }),
      ),
    }),
    response: stockChangesSchema,
  }),
};

function createLinesField<Line extends z.ZodType<{ materialId: string }>>(
  lineSchema: Line,
): z.ZodArray<Line> {
  return createUniqueArrayField(lineSchema, MAX_STOCK_LINES, (line) => line.materialId).min(1);
}
