import type { ServerModule } from "../../platform/server-module";

export const importsModule: ServerModule = { endpoints: [] };
