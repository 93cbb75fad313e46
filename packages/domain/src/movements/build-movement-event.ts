import type { JobEvent } from "../jobs/job-activity";
import type { Movement } from "./movement-schemas";

export function buildMovementEvent(movement: Omit<Movement, "id" | "at">): JobEvent {
  const { type, materialName, warehouseName, quantity, unit, unitPrice } = movement;
  return {
    kind: type === "pull" ? "material_pulled" : "material_returned",
    payload: { materialName, warehouseName, quantity, unit, unitPrice },
  };
}
