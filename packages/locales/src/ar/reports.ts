import type { reports as english } from "../en/reports";
import type { ArabicCatalog } from "../catalog-types";

export const reports: ArabicCatalog<typeof english> = { errors: {} };
