import type {
  HttpMethod,
  RouteDefinition,
  RouteInput,
  RouteOutput,
} from "@ridgeboard/domain/api/route";
import { buildRequestPath } from "@ridgeboard/domain/api/send-request";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorText } from "../i18n/error-text";
import { useServices } from "../state/services-context";
import { useSessionState } from "../state/use-session";
import { isSameRequest, type WriteRequest } from "./idempotency-keys";
import { isNetworkError, isRetryableError } from "./network-error";
import { ReplayError } from "./replay-error";
import { useWriteGuard } from "./use-write-guard";

const STALE_DATA_STATUSES = [404, 409, 422];

export type WriteRoute = RouteDefinition & { readonly method: Exclude<HttpMethod, "GET"> };

interface ApiMutationOptions<Route extends WriteRoute> {
  /** Runs once per write. The mutation stays pending until a returned promise settles. */
  readonly onSuccess?: (data: RouteOutput<Route>, input: RouteInput<Route>) => unknown;
  readonly onError?: (error: Error, input: RouteInput<Route>) => void;
  /** A failure is a toast by default. With "inline" the screen shows `error` in an ErrorBanner. */
  readonly errorDisplay?: "toast" | "inline";
  /** The key that a draft stores, so that a write stays single even across a restart. */
  readonly idempotencyKey?: string;
}

export interface ApiMutation<Route extends WriteRoute> {
  /** Never rejects. Resolves to null when offline, when the call fails, and on a repeated tap. */
  readonly send: (input: RouteInput<Route>) => Promise<RouteOutput<Route> | null>;
  /** Sends the failed input again with the same Idempotency-Key. */
  readonly retry: () => void;
  readonly clearError: () => void;
  /** True from the tap until the data on screen has been refetched. */
  readonly isPending: boolean;
  /** For marking the busy rows of a list that shares one mutation. */
  readonly pendingInputs: readonly RouteInput<Route>[];
  readonly error: Error | null;
}

interface Attempt<Input> extends WriteRequest {
  readonly input: Input;
  readonly key: string | undefined;
}

/**
 * Sends a write exactly once per intent, then refetches the route's topics. It does not use
 * TanStack's mutations: a write is never queued, paused or resent without a tap.
 */
export function useApiMutation<Route extends WriteRoute>(
  route: Route,
  { onSuccess, onError, errorDisplay = "toast", idempotencyKey }: ApiMutationOptions<Route> = {},
): ApiMutation<Route> {
  type RouteAttempt = Attempt<RouteInput<Route>>;
  const { t } = useTranslation();
  const { api, invalidateTopics } = useServices();
  const scope = useSessionState((state) => state.scope);
  const toast = useToast();
  const { checkOnline } = useWriteGuard();
  const [pendingAttempts, setPendingAttempts] = useState<readonly RouteAttempt[]>([]);
  const [failure, setFailure] = useState<{ attempt: RouteAttempt; error: Error } | null>(null);
  // Refs, because a second tap can arrive before the next render.
  const unansweredAttempts = useRef(new Set<RouteAttempt>());
  const latestPendingAttempt = useRef<RouteAttempt | null>(null);

  async function send(
    input: RouteInput<Route>,
    retriedKey?: string,
  ): Promise<RouteOutput<Route> | null> {
    const request = describeRequest(route, input);
    const activeAttempts = [...unansweredAttempts.current, latestPendingAttempt.current];
    const isRepeatedTap = activeAttempts.some((active) => active && isSameRequest(active, request));
    // A toast's Retry can outlive a sign-out or a company switch.
    if (isRepeatedTap || scope.signal.aborted || !checkOnline()) return null;

    const isRetry = retriedKey !== undefined || isFailureOnScreen(request);
    const key = retriedKey ?? idempotencyKey ?? acquireKey(request, isRetry);
    const attempt = { ...request, input, key };
    startAttempt(attempt);
    let isReplay = false;
    let refetch: Promise<void> | undefined;
    const data = await api
      .send(route, input, { idempotencyKey: key, onReplay: () => (isReplay = true) })
      .then(async (reply) => {
        scope.idempotencyKeys.releaseKeys(attempt.endpoint);
        refetch = invalidateTopics(route.topics);
        if (isReplay && !isRetry) await reportReplay(reply, input);
        else await onSuccess?.(reply, input);
        return reply;
      })
      .catch((error: Error) => {
        if (isNetworkError(error, "cancelled")) return null;
        if (indicatesStaleData(error)) void invalidateTopics(route.topics);
        reportFailure(attempt, error);
        return null;
      });
    void finishAttempt(attempt, refetch);
    return data;
  }

  function isFailureOnScreen(request: WriteRequest): boolean {
    return errorDisplay === "inline" && failure !== null && isSameRequest(failure.attempt, request);
  }

  function acquireKey(request: WriteRequest, isRetry: boolean): string | undefined {
    // The server stores the reply under the key, and these replies contain tokens.
    if (route.path.startsWith("/auth/")) return undefined;
    return scope.idempotencyKeys.acquireKey(request, isRetry);
  }

  function startAttempt(attempt: RouteAttempt): void {
    unansweredAttempts.current.add(attempt);
    latestPendingAttempt.current = attempt;
    setPendingAttempts((attempts) => [...attempts, attempt]);
    setFailure(null);
  }

  async function finishAttempt(attempt: RouteAttempt, refetch?: Promise<void>): Promise<void> {
    unansweredAttempts.current.delete(attempt);
    await refetch;
    if (latestPendingAttempt.current === attempt) latestPendingAttempt.current = null;
    setPendingAttempts((attempts) => attempts.filter((pending) => pending !== attempt));
  }

  async function reportReplay(reply: RouteOutput<Route>, input: RouteInput<Route>): Promise<void> {
    // The user may want a second, equal record, so the form stays open. Its key is released by now.
    const mayBeNewIntent = route.method === "POST" && errorDisplay === "inline" && !idempotencyKey;
    if (mayBeNewIntent) throw new ReplayError();
    await onSuccess?.(reply, input);
    toast.show({ tone: "warning", message: t("common.replay.notice") });
  }

  function reportFailure(attempt: RouteAttempt, error: Error): void {
    setFailure({ attempt, error });
    onError?.(error, attempt.input);
    if (errorDisplay === "inline") return;
    const retryAction = {
      label: t("common.actions.retry"),
      onPress: () => void send(attempt.input, attempt.key),
    };
    toast.show({
      tone: "danger",
      message: getErrorText(t, error),
      action: isRetryableError(error) ? retryAction : undefined,
    });
  }

  return {
    send: (input) => send(input),
    retry: () => {
      if (failure) void send(failure.attempt.input, failure.attempt.key);
    },
    clearError: () => setFailure(null),
    isPending: pendingAttempts.length > 0,
    pendingInputs: pendingAttempts.map(({ input }) => input),
    error: failure?.error ?? null,
  };
}

function describeRequest<Route extends WriteRoute>(
  route: Route,
  input: RouteInput<Route>,
): WriteRequest {
  const { body = null } = input as { readonly body?: unknown };
  const endpoint = `${route.method} ${buildRequestPath(route, input)}`;
  return { endpoint, bodyJson: JSON.stringify(body) };
}

/** A write without a reply may have been committed, and a refusal may stem from a stale screen. */
function indicatesStaleData(error: Error): boolean {
  return (
    isRetryableError(error) ||
    (error instanceof ApiError && STALE_DATA_STATUSES.includes(error.status))
  );
}
