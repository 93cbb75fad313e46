import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isTransientDatabaseError } from "../database/database-errors";

const DEFAULT_RETRY_AFTER_SECONDS = 5;

/** A 429 or 503 takes its Retry-After header from the error's `values.retryAfterSeconds`. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = error instanceof ApiError ? error : convertError(error);
  if (apiError.status >= 500) {
    request.log.error({ err: apiError.cause ?? error, req: request }, "Request failed");
  }
  if (apiError.status === 429 || apiError.status === 503) {
    reply.header("Retry-After", apiError.values?.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
  }
  reply.removeHeader("Content-Disposition");
  reply.status(apiError.status).type("application/json").send(JSON.stringify(apiError));
}

function convertError(error: FastifyError): ApiError {
  if (error.statusCode === 404) return new ApiError("not_found");
  if (error.statusCode === 413) return new ApiError("request_too_large");
  if (error.statusCode === 415) return new ApiError("unsupported_content_type");
  if (error.statusCode && error.statusCode < 500) return new ApiError("malformed_request");
  return new ApiError(isTransientDatabaseError(error) ? "service_unavailable" : "internal_error");
}
