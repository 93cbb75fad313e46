import type { documents as english } from "../en/documents";
import type { ArabicCatalog } from "../catalog-types";

export const documents: ArabicCatalog<typeof english> = { errors: {} };
