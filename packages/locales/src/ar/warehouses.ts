import type { warehouses as english } from "../en/warehouses";
import type { ArabicCatalog } from "../catalog-types";

export const warehouses: ArabicCatalog<typeof english> = { errors: {} };
