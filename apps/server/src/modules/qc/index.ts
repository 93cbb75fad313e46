import type { ServerModule } from "../../platform/server-module";

export const qcModule: ServerModule = { endpoints: [] };
