import type { ServerModule } from "../../platform/server-module";

export const inventoryModule: ServerModule = { endpoints: [] };
