import type { ErrorDefinitions } from "../errors/error-definition";

export const warehouseErrors = {
  warehouse_has_stock: { status: 422, message: "The warehouse still holds stock" },
  warehouse_has_returnable_stock: {
    status: 422,
    message: "An unfinished job can still return material to the warehouse",
  },
  warehouse_has_equipment: { status: 422, message: "Live equipment belongs to the warehouse" },
} satisfies ErrorDefinitions;
