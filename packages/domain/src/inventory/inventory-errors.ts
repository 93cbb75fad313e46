import type { ErrorDefinitions } from "../errors/error-definition";

export const inventoryErrors = {
  duplicate_sku: { status: 409, message: "Another material has this SKU" },
  stock_changed: { status: 409, message: "The stock is now `current`, not `expectedQuantity`" },
  insufficient_stock: { status: 422, message: "Not enough stock" },
  unit_fixed: { status: 422, message: "The unit cannot change after the first movement" },
  material_has_stock: { status: 422, message: "The material is still in stock" },
  material_has_returnable_stock: {
    status: 422,
    message: "An unfinished job can still return the material",
  },
  same_warehouse: { status: 400, message: "`toWarehouseId` equals `fromWarehouseId`" },
} satisfies ErrorDefinitions;
