import type { FastifyRequest } from "fastify";
import { type Logger, pino } from "pino";

import type { Settings } from "./settings";

export function createLogger(level: Settings["LOG_LEVEL"]): Logger {
  return pino({
    level,
    serializers: {
      // The route pattern replaces the URL, whose path or query can hold a token.
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      // Other properties are dropped: the `detail` of a PostgreSQL error quotes row values.
      err: ({ name, message, code, stack }: NodeJS.ErrnoException) => ({
        name,
        message,
        code,
        stack,
      }),
    },
  });
}
