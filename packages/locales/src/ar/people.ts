import type { people as english } from "../en/people";
import type { ArabicCatalog } from "../catalog-types";

export const people: ArabicCatalog<typeof english> = { errors: {} };
