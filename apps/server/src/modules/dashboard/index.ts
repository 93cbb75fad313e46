import type { ServerModule } from "../../platform/server-module";

export const dashboardModule: ServerModule = { endpoints: [] };
