import type { ServerModule } from "../../platform/server-module";

export const peopleModule: ServerModule = { endpoints: [] };
