import type { RouteOutput } from "@ridgeboard/domain/api/route";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { materialRoutes } from "@ridgeboard/domain/inventory/material-routes";
import { labelRoutes } from "@ridgeboard/domain/labels/label-routes";

export const LABEL_SOURCES = {
  material: {
    listRoute: materialRoutes.listMaterials,
    printRoute: labelRoutes.printMaterialLabels,
    screenPath: "/inventory/labels",
    createRoute: materialRoutes.createMaterial,
    createPath: "/inventory/new",
    createLabelKey: "inventory.add",
  },
  equipment: {
    listRoute: equipmentRoutes.listEquipment,
    printRoute: labelRoutes.printEquipmentLabels,
    screenPath: "/equipment/labels",
    createRoute: equipmentRoutes.createEquipment,
    createPath: "/equipment/new",
    createLabelKey: "equipment.form.add",
  },
} as const;

export type LabelType = keyof typeof LABEL_SOURCES;
export type LabelListRoute = (typeof LABEL_SOURCES)[LabelType]["listRoute"];
export type LabeledRecord = RouteOutput<LabelListRoute>["items"][number];

export function getIdentifier(record: LabeledRecord): string {
  return "sku" in record ? record.sku : record.serial;
}
