import type { ServerModule } from "../../platform/server-module";

export const equipmentModule: ServerModule = { endpoints: [] };
