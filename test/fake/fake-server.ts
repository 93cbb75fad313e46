import { IDEMPOTENT_REPLAY_HEADER } from "@ridgeboard/domain/api/send-request";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { collectFieldErrors } from "@ridgeboard/domain/errors/field-errors";

import { getPathParams, matchesRoute } from "./define-handler";
import { createFakeDatabase } from "./fake-database";
import { createFakeNetwork } from "./fake-network";
import { authenticateRequest } from "./fake-sessions";
import { FAKE_HANDLERS } from "./handlers";

/** The API in memory, behind a `fetch` function. It opens no socket. */
export function createFakeServer() {
  const database = createFakeDatabase();
  const network = createFakeNetwork((request) => handleRequest(database, request));
  return { url: "https://ridgeboard.test", fetch: network.fetch, database, network };
}

async function handleRequest(database, request) {
  if (request.url.pathname === "/api/health") return Response.json({ status: "ok" });
  try {
    const result = await dispatchRequest(database, request);
    return result instanceof Response ? result : Response.json(result);
  } catch (error) {
    if (error instanceof ApiError) return Response.json(error, { status: error.status });
    console.error(`The fake handler of ${request.method} ${request.url.pathname} threw`, error);
    return Response.json(new ApiError("internal_error"), { status: 500 });
  }
}

async function dispatchRequest(database, { method, url, headers, body, formData }) {
  const handler = FAKE_HANDLERS.find(({ route }) => matchesRoute(route, { method, url }));
  if (!handler) throw new ApiError("not_found");

  const { route, handle } = handler;
  const actor = authenticateRequest(database, route.access, headers);
  const params = route.params?.safeParse(getPathParams(route, url));
  if (params?.error) throw new ApiError("not_found");
  const input = {
    params: params?.data,
    query: parseRequestPart(route.query, Object.fromEntries(url.searchParams)),
    body: parseRequestPart(route.body, body ?? {}),
  };

  async function runHandler() {
    const result = await handle({ database, actor, formData, ...input });
    return route.response ? route.response.parse(result ?? {}) : result;
  }

  const key = headers.get("Idempotency-Key");
  if (!key || !actor || route.path.startsWith("/auth/")) return runHandler();
  const keyFilter = { userId: actor.userId, companyId: actor.companyId, key };
  return runOnce(database, keyFilter, JSON.stringify([method, route.path, input]), runHandler);
}

async function runOnce(database, keyFilter, requestJson, runHandler) {
  const earlierRequest = database.find("idempotencyKeys", keyFilter);
  const storedRequest =
    earlierRequest ??
    database.insert("idempotencyKeys", { ...keyFilter, requestJson, response: runHandler() });
  if (storedRequest.requestJson !== requestJson) throw new ApiError("idempotency_key_reused");
  try {
    const headers = earlierRequest ? { [IDEMPOTENT_REPLAY_HEADER]: "true" } : {};
    return Response.json(await storedRequest.response, { headers });
  } catch (error) {
    database.remove("idempotencyKeys", keyFilter);
    throw error;
  }
}

function parseRequestPart(schema, value) {
  const result = schema?.safeParse(value);
  if (result?.error) {
    throw new ApiError("invalid_input", { fields: collectFieldErrors(result.error.issues) });
  }
  return result?.data;
}
