import type { RouteDefinition, RouteInput, RouteOutput } from "@ridgeboard/domain/api/route";
import {
  buildRequestHeaders,
  buildRequestPath,
  fetchRoute,
  IDEMPOTENT_REPLAY_HEADER,
  readJsonResponse,
  type RequestCredentials,
} from "@ridgeboard/domain/api/send-request";
import { ApiError, hasErrorCode, parseErrorResponse } from "@ridgeboard/domain/errors/api-error";

import type { ConnectionMonitor } from "./connection-monitor";
import { isNetworkError, isRetryableError } from "./network-error";
import { runRequest, type ServerConnection } from "./run-request";
import type { TokenManager } from "./token-manager";

export interface CallOptions {
  readonly signal?: AbortSignal;
  /** null disables the timeout. */
  readonly timeoutMs?: number | null;
  readonly idempotencyKey?: string;
  /** Called by `send` when the reply is the stored one of an earlier attempt with the same key. */
  readonly onReplay?: () => void;
  readonly formData?: FormData;
  readonly headers?: Readonly<Record<string, string>>;
  /** Defaults to the active company. */
  readonly companyId?: string;
}

export interface AuthorizedRequest {
  readonly url: string;
  readonly headers: Record<string, string>;
  readonly signal: AbortSignal;
}

/**
 * Every method adds the credentials, refreshes once on a 401, is cancelled by a sign-out or a
 * company switch, and rejects with an ApiError or a NetworkError.
 */
export interface ApiClient {
  /** Calls a JSON route, with a timeout. Screens use useApiQuery and useApiMutation instead. */
  readonly send: <Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
    options?: CallOptions,
  ) => Promise<RouteOutput<Route>>;
  /** Resolves to the unread 2xx response of a stream or a download. No timeout by default. */
  readonly fetchResponse: <Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
    options?: CallOptions,
  ) => Promise<Response>;
  /**
   * For a transport other than fetch, such as an upload with progress. `transport` must throw
   * `parseErrorResponse(status, body)` when the status is not 2xx. No timeout by default.
   */
  readonly sendWithTransport: <Route extends RouteDefinition, Result>(
    route: Route,
    input: RouteInput<Route>,
    transport: (request: AuthorizedRequest) => Promise<Result>,
    options?: CallOptions,
  ) => Promise<Result>;
}

interface ApiClientDependencies {
  readonly server: ServerConnection;
  readonly transportHeaders: Readonly<Record<string, string>>;
  readonly tokens: TokenManager;
  readonly connection: ConnectionMonitor;
  readonly getScope: () => { readonly companyId: string | null; readonly signal: AbortSignal };
  /** Receives the final ApiError of each request that was made with the session's credentials. */
  readonly onRefusal: (error: ApiError) => void;
}

export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
  const { server, transportHeaders, tokens, connection, getScope, onRefusal } = dependencies;

  async function callRoute<Route extends RouteDefinition, Result>(
    route: Route,
    input: RouteInput<Route>,
    transport: (request: AuthorizedRequest) => Promise<Result>,
    options: CallOptions,
  ): Promise<Result> {
    const url = server.serverUrl + buildRequestPath(route, input);
    const scope = route.access.level === "public" ? null : getScope();

    function sendAttempt(credentials: RequestCredentials): Promise<Result> {
      const headers = {
        ...transportHeaders,
        ...buildRequestHeaders({ ...credentials, idempotencyKey: options.idempotencyKey }),
        ...options.headers,
      };
      return runRequest((signal) => transport({ url, headers, signal }), {
        timeoutMs: options.timeoutMs,
        signals: [options.signal, scope?.signal],
      });
    }

    if (scope === null) return trackConnection(sendAttempt({}));
    const companyId = options.companyId ?? scope.companyId ?? undefined;
    try {
      return await trackConnection(
        sendWithRefresh((accessToken) => sendAttempt({ accessToken, companyId })),
      );
    } catch (error) {
      const isActiveScope = !scope.signal.aborted && (companyId ?? null) === scope.companyId;
      if (error instanceof ApiError && isActiveScope) onRefusal(error);
      throw error;
    }
  }

  async function sendWithRefresh<Result>(
    sendAttempt: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await tokens.getAccessToken();
    try {
      return await sendAttempt(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, "unauthenticated")) throw error;
      return sendAttempt(await tokens.getAccessToken(accessToken));
    }
  }

  async function trackConnection<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      connection.recordReply();
      return result;
    } catch (error) {
      const mayBeOffline = isRetryableError(error) && !isNetworkError(error, "cancelled");
      if (mayBeOffline && connection.store.getState().isOnline) void connection.probeServer();
      throw error;
    }
  }

  return {
    send: (route, input, { formData, onReplay, ...options } = {}) =>
      callRoute(
        route,
        input,
        async ({ headers, signal }) => {
          const response = await fetchRoute(route, input, { ...server, headers, signal, formData });
          if (response.headers.has(IDEMPOTENT_REPLAY_HEADER)) onReplay?.();
          return readJsonResponse<typeof route>(response);
        },
        options,
      ),
    fetchResponse: (route, input, { formData, ...options } = {}) =>
      callRoute(
        route,
        input,
        async ({ headers, signal }) => {
          const response = await fetchRoute(route, input, { ...server, headers, signal, formData });
          if (!response.ok) throw parseErrorResponse(response.status, await response.text());
          return response;
        },
        { timeoutMs: null, ...options },
      ),
    sendWithTransport: (route, input, transport, options) =>
      callRoute(route, input, transport, { timeoutMs: null, ...options }),
  };
}
