import type { movements as english } from "../en/movements";
import type { ArabicCatalog } from "../catalog-types";

export const movements: ArabicCatalog<typeof english> = { errors: {} };
