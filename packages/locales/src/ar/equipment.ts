import type { equipment as english } from "../en/equipment";
import type { ArabicCatalog } from "../catalog-types";

export const equipment: ArabicCatalog<typeof english> = { errors: {} };
