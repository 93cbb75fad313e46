import { z } from "zod";

import { requirePermission, requireRole } from "../api/access";
import { createPageSchema, searchPageQuery } from "../api/pagination";
import { createOptionalTextField, createTextField, idParams } from "../api/request-fields";
import { idValue } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { createSortFields } from "../api/sorting";
import { hasPermission, type RoleRights } from "../permissions/permissions";

const warehouseOptionSchema = z.object({ id: idValue, name: z.string() });

const warehouseSchema = warehouseOptionSchema.extend({
  companyId: idValue,
  location: z.string(),
  archived: z.boolean(),
});

export type Warehouse = z.infer<typeof warehouseSchema>;
export type WarehouseOption = z.infer<typeof warehouseOptionSchema>;

const nameField = createTextField(100);
const locationField = createOptionalTextField(300);

const WAREHOUSE_SORT_KEYS = ["name", "location"] as const;

export type WarehouseSortKey = (typeof WAREHOUSE_SORT_KEYS)[number];

export const warehouseRoutes = {
  listWarehouses: defineRoute({
    method: "GET",
    path: "/warehouses",
    summary: "List the warehouses that are not archived",
    access: requirePermission("warehouses", "view"),
    topics: ["warehouses"],
    query: searchPageQuery.extend({ ...createSortFields(WAREHOUSE_SORT_KEYS, "name", "asc") }),
    response: createPageSchema(warehouseSchema),
  }),
  listWarehouseOptions: defineRoute({
    method: "GET",
    path: "/warehouse-options",
    summary: "List warehouse names for pickers and filters",
    access: requireRole("view on jobs, inventory, equipment or warehouses", canChooseWarehouse),
    topics: ["warehouses"],
    response: z.object({ items: z.array(warehouseOptionSchema) }),
  }),
  createWarehouse: defineRoute({
    method: "POST",
    path: "/warehouses",
    summary: "Create a warehouse",
    access: requirePermission("warehouses", "create"),
    topics: ["warehouses"],
    body: z.object({ name: nameField, location: locationField.default("") }),
    response: warehouseSchema,
  }),
  updateWarehouse: defineRoute({
    method: "PATCH",
    path: "/warehouses/:id",
    summary: "Change a warehouse's name or location",
    access: requirePermission("warehouses", "edit"),
    topics: ["warehouses", "inventory", "jobs", "equipment"],
    params: idParams,
    body: z.object({ name: nameField, location: locationField }).partial(),
    response: warehouseSchema,
  }),
  archiveWarehouse: defineRoute({
    method: "DELETE",
    path: "/warehouses/:id",
    summary: "Archive a warehouse that holds no stock and expects no returns",
    access: requirePermission("warehouses", "delete"),
    topics: ["warehouses"],
    params: idParams,
    response: warehouseSchema,
  }),
};

function canChooseWarehouse(role: RoleRights): boolean {
  const modules = ["jobs", "inventory", "equipment", "warehouses"] as const;
  return modules.some((module) => hasPermission(role, module, "view"));
}
