import type { notifications as english } from "../en/notifications";
import type { ArabicCatalog } from "../catalog-types";

export const notifications: ArabicCatalog<typeof english> = {};
