import type { ServerModule } from "../../platform/server-module";

export const jobsModule: ServerModule = { endpoints: [] };
