import type { stock as english } from "../en/stock";
import type { ArabicCatalog } from "../catalog-types";

export const stock: ArabicCatalog<typeof english> = {};
