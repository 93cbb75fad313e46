import type { mail as english } from "../en/mail";
import type { ArabicCatalog } from "../catalog-types";

export const mail: ArabicCatalog<typeof english> = {};
