import type { settings as english } from "../en/settings";
import type { ArabicCatalog } from "../catalog-types";

export const settings: ArabicCatalog<typeof english> = {};
