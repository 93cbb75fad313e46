import type { qc as english } from "../en/qc";
import type { ArabicCatalog } from "../catalog-types";

export const qc: ArabicCatalog<typeof english> = { errors: {} };
