import type { ServerModule } from "../../platform/server-module";

export const accountsModule: ServerModule = { endpoints: [] };
