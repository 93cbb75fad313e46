import type { jobs as english } from "../en/jobs";
import type { ArabicCatalog } from "../catalog-types";

export const jobs: ArabicCatalog<typeof english> = { errors: {} };
