export const warehouses = {
  errors: {
    warehouse_has_stock: "This warehouse still holds stock. Transfer it out first.",
    warehouse_has_returnable_stock:
      "An unfinished job can still return material here. Return it or finish the job first.",
  },
};
