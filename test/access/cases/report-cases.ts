import { exportRoutes } from "@ridgeboard/domain/reports/export-routes";
import { reportRoutes } from "@ridgeboard/domain/reports/report-routes";

import { createEquipment } from "../../support/equipment-fixtures";
import { pullMaterial } from "../../support/movement-fixtures";
import { ADMIN } from "../support/route-company";
import { defineCase } from "./define-case";

export const reportCases = [
  defineCase(reportRoutes.getOverview, ADMIN, (company) => arrangeReport(company, {})),
  defineCase(reportRoutes.listJobs, ADMIN, (company) => arrangeReport(company, {})),
  defineCase(reportRoutes.listMovements, ADMIN, (company) =>
    arrangeReport(company, { materialId: company.material.id }),
  ),
  ...Object.values(exportRoutes).map((route) =>
    defineCase(route, ADMIN, (company) =>
      arrangeReport(company, { warehouseId: company.warehouse.id }),
    ),
  ),
];

async function arrangeReport(company, query) {
  const { admin, warehouse, marker } = company;
  await pullMaterial(admin, company, "1");
  await createEquipment(admin, { name: `${marker} ladder`, warehouseId: warehouse.id });
  return { query };
}
