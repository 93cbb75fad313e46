import type { ErrorDefinitions } from "../errors/error-definition";

export const movementErrors = {
  job_materials_locked: {
    status: 409,
    message: "A completed job accepts no movements and no changes to its plan",
  },
  net_quantity_changed: {
    status: 409,
    message: "A line's net quantity differs from `expectedNetQuantity`",
  },
  plan_changed: { status: 409, message: "The job's plan differs from `expectedLines`" },
  warehouse_not_on_job: { status: 422, message: "`warehouseId` is not in the job's warehouseIds" },
  planned_material_deleted: { status: 422, message: "`materialId` is an archived material" },
  return_exceeds_net: { status: 422, message: "`quantity` exceeds the line's net quantity" },
} satisfies ErrorDefinitions;
