import type { ServerModule } from "../../platform/server-module";

export const scanningModule: ServerModule = { endpoints: [] };
