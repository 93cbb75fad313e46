import { z } from "zod";

import { requirePermission, requireRole } from "../api/access";
import { createTextField, idParams } from "../api/request-fields";
import { emptyResponse, idValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { materialSchema } from "../inventory/material-routes";
import { hasPermission, type RoleRights } from "../permissions/permissions";

export const MAX_BARCODES_PER_MATERIAL = 20;

export const scannedCodeField = createTextField(300);

const barcodeSchema = z.object({ id: idValue, materialId: idValue, code: z.string() });

const codeMatchesSchema = z.object({
  materials: z.array(materialSchema),
  equipment: z.array(z.object({ id: idValue, name: z.string(), serial: z.string() })),
});

export type Barcode = z.infer<typeof barcodeSchema>;
export type CodeMatches = z.infer<typeof codeMatchesSchema>;

export const scanningRoutes = {
  lookUpCode: defineRoute({
    method: "GET",
    path: "/scans",
    summary: "Find what a label, SKU, serial or barcode names, in the modules the caller may view",
    access: requireRole("view on inventory or equipment", canScan),
    topics: ["inventory", "equipment"],
    query: z.object({ code: scannedCodeField }),
    response: codeMatchesSchema,
  }),
  listBarcodes: defineRoute({
    method: "GET",
    path: "/materials/:id/barcodes",
    summary: "List the barcodes that are linked to a material",
    access: requirePermission("inventory", "view"),
    topics: ["inventory"],
    params: idParams,
    response: z.object({ items: z.array(barcodeSchema) }),
  }),
  linkBarcode: defineRoute({
    method: "POST",
    path: "/materials/:id/barcodes",
    summary: "Link a manufacturer's barcode to a material",
    access: requirePermission("inventory", "edit"),
    topics: ["inventory"],
    params: idParams,
    body: z.object({ code: scannedCodeField }),
    response: barcodeSchema,
  }),
  unlinkBarcode: defineRoute({
    method: "DELETE",
    path: "/barcodes/:id",
    summary: "Unlink a barcode from its material",
    access: requirePermission("inventory", "edit"),
    topics: ["inventory"],
    params: idParams,
    response: emptyResponse,
  }),
};

function canScan(role: RoleRights): boolean {
  return hasPermission(role, "inventory", "view") || hasPermission(role, "equipment", "view");
}
