import { parseErrorResponse } from "../errors/api-error";
import type { RouteDefinition, RouteInput, RouteOutput } from "./route";

/** A response header, "true" when the response is the stored one of an earlier attempt. */
export const IDEMPOTENT_REPLAY_HEADER = "Idempotent-Replayed";

export interface RequestCredentials {
  readonly accessToken?: string;
  readonly companyId?: string;
  readonly idempotencyKey?: string;
}

export interface RequestOptions extends RequestCredentials {
  /** The server's origin, without `/api`. */
  readonly serverUrl: string;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
  readonly headers?: Readonly<Record<string, string>>;
  /** The body of a multipart route. */
  readonly formData?: FormData;
  readonly signal?: AbortSignal;
}

interface RequestParts {
  readonly params?: Readonly<Record<string, string>>;
  readonly query?: Readonly<Record<string, string | number | boolean | undefined>>;
  readonly body?: unknown;
}

/** Calls a JSON route once. Rejects with an ApiError when the status is not 2xx. */
export async function sendRequest<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  options: RequestOptions,
): Promise<RouteOutput<Route>> {
  return readJsonResponse<Route>(await fetchRoute(route, input, options));
}

/** Rejects with an ApiError when the status is not 2xx. */
export async function readJsonResponse<Route extends RouteDefinition>(
  response: Response,
): Promise<RouteOutput<Route>> {
  const responseText = await response.text();
  if (!response.ok) throw parseErrorResponse(response.status, responseText);
  return JSON.parse(responseText) as RouteOutput<Route>;
}

/** Calls any route once and returns the unread response. */
export function fetchRoute<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  { fetch, ...options }: RequestOptions,
): Promise<Response> {
  const { body } = input as RequestParts;
  return fetch(options.serverUrl + buildRequestPath(route, input), {
    method: route.method,
    headers: {
      ...buildRequestHeaders(options),
      ...(body !== undefined && { "Content-Type": "application/json" }),
      ...options.headers,
    },
    body: body === undefined ? options.formData : JSON.stringify(body),
    signal: options.signal,
  });
}

export function buildRequestPath<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
): string {
  const { params = {}, query = {} } = input as RequestParts;
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== "") searchParams.append(name, String(value));
  }
  const queryString = searchParams.toString();
  return queryString === "" ? `/api${path}` : `/api${path}?${queryString}`;
}

export function buildRequestHeaders(credentials: RequestCredentials): Record<string, string> {
  const headers: Record<string, string> = {};
  if (credentials.accessToken) headers.Authorization = `Bearer ${credentials.accessToken}`;
  if (credentials.companyId) headers["X-Company-Id"] = credentials.companyId;
  if (credentials.idempotencyKey) headers["Idempotency-Key"] = credentials.idempotencyKey;
  return headers;
}
