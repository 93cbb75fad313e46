import type { ServerModule } from "../../platform/server-module";

export const jobReportModule: ServerModule = { endpoints: [] };
