import { z } from "zod";

import { PUBLIC_ACCESS } from "./access";
import { defineRoute } from "./route";

export const systemRoutes = {
  getHealth: defineRoute({
    method: "GET",
    path: "/health",
    summary: "Answer 200 once the database answers",
    access: PUBLIC_ACCESS,
    topics: [],
    response: z.object({ status: z.literal("ok") }),
  }),
  getOpenApiDocument: defineRoute({
    method: "GET",
    path: "/openapi.json",
    summary: "Get this reference",
    access: PUBLIC_ACCESS,
    topics: [],
    responseContentType: "application/json",
  }),
};
