import type { ServerModule } from "../../platform/server-module";

export const notificationsModule: ServerModule = { endpoints: [] };
