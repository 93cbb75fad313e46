import { systemRoutes } from "@ridgeboard/domain/api/system-routes";
import { sql } from "kysely";

import { implementRoute } from "../../platform/http/endpoint";
import { deleteExpiredIdempotencyKeysTask } from "../../platform/http/idempotency";
import { sendMailTask } from "../../platform/mail/mail-queue";
import type { ServerModule } from "../../platform/server-module";

export const systemModule: ServerModule = {
  endpoints: [
    implementRoute(systemRoutes.getHealth, async ({ database }) => {
      await sql`select 1`.execute(database);
      return { status: "ok" as const };
    }),
    implementRoute(systemRoutes.getOpenApiDocument, async ({ request }) =>
      request.server.swagger(),
    ),
  ],
  tasks: [sendMailTask, deleteExpiredIdempotencyKeysTask],
};
