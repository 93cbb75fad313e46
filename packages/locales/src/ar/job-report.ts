import type { jobReport as english } from "../en/job-report";
import type { ArabicCatalog } from "../catalog-types";

export const jobReport: ArabicCatalog<typeof english> = {};
