import type { ServerModule } from "../../platform/server-module";

export const documentsModule: ServerModule = { endpoints: [] };
