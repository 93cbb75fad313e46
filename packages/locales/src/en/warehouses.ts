export const warehouses = {
  location: "Location",
  locationLabel: "Location (optional)",
  locationHint: "An address or a truck number.",
  search: "Search warehouses",
  add: "Add warehouse",
  addFirst: "Add your first warehouse",
  added: "Warehouse added",
  edit: "Edit warehouse",
  editNamed: "Edit {{name, isolate}}",
  saved: "Warehouse saved",
  archiveNamed: "Archive {{name, isolate}}",
  archiveMessage: "It can no longer be chosen for stock or jobs. Past records keep its name.",
  archived: "Warehouse archived",
  emptyTitle: "No warehouses yet",
  emptyMessage: "Add each yard, shop or truck where you keep materials.",
  errors: {
    warehouse_has_stock: "This warehouse still holds stock. Transfer it out first.",
    warehouse_has_equipment: "Equipment is still kept here. Move it to another warehouse first.",
    warehouse_has_returnable_stock:
      "An unfinished job can still return material here. Return it or finish the job first.",
  },
};
