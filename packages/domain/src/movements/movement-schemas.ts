import { z } from "zod";

import { idValue, instantValue, moneyValue, quantityValue } from "../api/response-fields";

export const MOVEMENT_TYPES = ["pull", "return"] as const;

const lineNamesSchema = z.object({
  materialId: idValue,
  warehouseId: idValue,
  materialName: z.string(),
  unit: z.string(),
  warehouseName: z.string(),
});

export const movementSchema = lineNamesSchema.extend({
  id: idValue,
  jobId: idValue,
  type: z.enum(MOVEMENT_TYPES),
  quantity: quantityValue,
  unitPrice: moneyValue,
  performedBy: idValue,
  performerName: z.string(),
  at: instantValue,
});

export const movementResultSchema = movementSchema.extend({
  movements: z
    .array(movementSchema)
    .describe("One per price for a return. The top-level fields repeat the first."),
});

export const jobLineSchema = lineNamesSchema.extend({
  sku: z.string(),
  netQuantity: quantityValue.describe("Pulled minus returned"),
  cost: moneyValue,
  plannedQuantity: quantityValue.nullable(),
  plannedUnitPrice: moneyValue.nullable().describe("The price when the line was first planned"),
  plannedCost: moneyValue.nullable(),
  remainingQuantity: quantityValue.describe("Planned and not yet pulled; 0 on a completed job"),
  overrunQuantity: quantityValue.describe("Pulled beyond the plan"),
  supply: z
    .object({
      unitPrice: moneyValue,
      availableQuantity: quantityValue.describe("0 when the warehouse is no longer on the job"),
      shortageQuantity: quantityValue.describe("The part of `remainingQuantity` not available"),
    })
    .nullable()
    .describe("Null without inventory.view"),
});

export const jobMaterialsSchema = z.object({
  items: z.array(jobLineSchema),
  cost: moneyValue,
  plannedCost: moneyValue.nullable().describe("Null when the job has no plan"),
});

export type MovementType = (typeof MOVEMENT_TYPES)[number];
export type Movement = z.infer<typeof movementSchema>;
export type MovementResult = z.infer<typeof movementResultSchema>;
export type JobLine = z.infer<typeof jobLineSchema>;
export type JobMaterials = z.infer<typeof jobMaterialsSchema>;

export function buildMovementResult(movements: Movement[]): MovementResult {
  const [firstMovement] = movements;
  if (!firstMovement) throw new RangeError("movements must not be empty");
  return { ...firstMovement, movements };
}
