import type { imports as english } from "../en/imports";
import type { ArabicCatalog } from "../catalog-types";

export const imports: ArabicCatalog<typeof english> = { errors: {} };
