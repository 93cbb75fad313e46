import type { ServerModule } from "../../platform/server-module";

export const movementsModule: ServerModule = { endpoints: [] };
