import type { ServerModule } from "../../platform/server-module";

export const reportsModule: ServerModule = { endpoints: [] };
