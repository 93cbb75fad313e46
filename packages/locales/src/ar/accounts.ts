import type { accounts as english } from "../en/accounts";
import type { ArabicCatalog } from "../catalog-types";

export const accounts: ArabicCatalog<typeof english> = { errors: {} };
