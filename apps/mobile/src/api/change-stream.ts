import type { Topic } from "@ridgeboard/domain/api/topics";
import {
  type ChangeEvent,
  eventRoutes,
  HEARTBEAT_INTERVAL_MS,
  IMPORT_PROGRESS_EVENT,
  type ImportProgress,
} from "@ridgeboard/domain/notifications/event-routes";
import { createParser } from "eventsource-parser";

import type { ApiClient } from "./api-client";

const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type ChangeHandler = (topics: readonly Topic[]) => void;

export type ImportProgressHandler = (progress: ImportProgress) => void;

interface StreamHandlers {
  readonly onChange: ChangeHandler;
  readonly onImportProgress: ImportProgressHandler;
}

/** Listens to the active company's events, and reconnects until the returned function is called. */
export function openChangeStream(api: ApiClient, handlers: StreamHandlers): () => void {
  let controller = new AbortController();
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isClosed = false;

  async function connectStream(): Promise<void> {
    const startTime = Date.now();
    controller = new AbortController();
    // The API client has already acted on a refusal or an unreachable server.
    await readEvents(api, controller, handlers).catch(() => undefined);
    if (isClosed) return;

    if (Date.now() - startTime > HEARTBEAT_INTERVAL_MS) reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    // Jitter spreads the reconnects that follow a server restart.
    const jitteredDelayMs = reconnectDelayMs * (0.5 + Math.random());
    reconnectTimer = setTimeout(() => void connectStream(), jitteredDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  void connectStream();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    controller.abort();
  };
}

async function readEvents(
  api: ApiClient,
  controller: AbortController,
  { onChange, onImportProgress }: StreamHandlers,
): Promise<void> {
  const { signal } = controller;
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ event, data }) {
      if (event === undefined) onChange((JSON.parse(data) as ChangeEvent).topics);
      if (event === IMPORT_PROGRESS_EVENT) onImportProgress(JSON.parse(data) as ImportProgress);
    },
  });
  // A connection that dies on a weak signal raises no error; only the heartbeats stop.
  let idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  signal.addEventListener("abort", () => clearTimeout(idleTimer));
  try {
    // On phones the global fetch is expo/fetch, which streams the body.
    const response = await api.fetchResponse(eventRoutes.streamEvents, {}, { signal });
    if (response.body === null) throw new Error("GET /events returned no body");
    const reader = response.body.getReader();
    signal.addEventListener("abort", () => void reader.cancel().catch(() => undefined));
    while (true) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } finally {
    controller.abort();
  }
}
