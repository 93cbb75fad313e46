export const inventory = {
  errors: {
    duplicate_sku: "Another item already has this SKU.",
    stock_changed: "The stock changed in the meantime. Check the new figure and save again.",
    insufficient_stock: "Not enough stock",
    unit_fixed: "The unit can’t change once the item has moved.",
    material_has_stock: "Only an item with no stock can be deleted.",
    material_has_returnable_stock:
      "An unfinished job can still return this item. Finish the job first.",
    same_warehouse: "Choose a different warehouse.",
  },
};
