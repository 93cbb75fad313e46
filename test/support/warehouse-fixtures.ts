import { warehouseRoutes } from "@ridgeboard/domain/warehouses/warehouse-routes";

export function createWarehouse(member, fields = {}) {
  return member.call(warehouseRoutes.createWarehouse, {
    body: { name: "Main Yard", location: "12 Depot Road", ...fields },
  });
}
