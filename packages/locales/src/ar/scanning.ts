import type { scanning as english } from "../en/scanning";
import type { ArabicCatalog } from "../catalog-types";

export const scanning: ArabicCatalog<typeof english> = { errors: {} };
