import type { dashboard as english } from "../en/dashboard";
import type { ArabicCatalog } from "../catalog-types";

export const dashboard: ArabicCatalog<typeof english> = {};
