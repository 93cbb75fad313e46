import type { inventory as english } from "../en/inventory";
import type { ArabicCatalog } from "../catalog-types";

export const inventory: ArabicCatalog<typeof english> = { errors: {} };
