import { z } from "zod";

import { localeSchema } from "../accounts/preferences";
import { type CompanyAccess, MEMBER_ACCESS, requireRole } from "../api/access";
import { defineRoute } from "../api/route";
import { hasPermission, type PermissionModule } from "../permissions/permissions";
import { equipmentImportQuery, importReportSchema, materialImportQuery } from "./import-schemas";

export const importRoutes = {
  importMaterials: defineRoute({
    method: "POST",
    path: "/imports/materials",
    summary: "Add and update materials from a CSV or XLSX file, all or nothing",
    access: requireCreateOrEdit("inventory"),
    topics: ["inventory", "jobs"],
    query: materialImportQuery,
    isMultipart: true,
    response: importReportSchema,
  }),
  importEquipment: defineRoute({
    method: "POST",
    path: "/imports/equipment",
    summary: "Add and update equipment from a CSV or XLSX file, all or nothing",
    access: requireCreateOrEdit("equipment"),
    topics: ["equipment"],
    query: equipmentImportQuery,
    isMultipart: true,
    response: importReportSchema,
  }),
  getImportTemplate: defineRoute({
    method: "GET",
    path: "/imports/:kind/template.xlsx",
    summary: "Get an empty workbook with the columns that an import reads",
    access: MEMBER_ACCESS,
    topics: [],
    params: z.object({ kind: z.enum(["materials", "equipment"]) }),
    query: z.object({ locale: localeSchema.optional() }),
    responseContentType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  }),
};

export const IMPORT_ROUTE_BY_KIND = {
  materials: importRoutes.importMaterials,
  equipment: importRoutes.importEquipment,
};

function requireCreateOrEdit(module: PermissionModule): CompanyAccess {
  return requireRole(
    `${module}.create for new rows, ${module}.edit for changed rows`,
    (role) => hasPermission(role, module, "create") || hasPermission(role, module, "edit"),
  );
}
