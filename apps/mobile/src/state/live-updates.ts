import type { Topic } from "@ridgeboard/domain/api/topics";
import { AppState } from "react-native";

import type { ApiClient } from "../api/api-client";
import {
  type ChangeHandler,
  type ImportProgressHandler,
  openChangeStream,
} from "../api/change-stream";
import type { ConnectionMonitor } from "../api/connection-monitor";
import { createRefetchScheduler } from "../api/refetch-scheduler";
import type { DataScope } from "./data-scope";
import type { Session } from "./session";

/** The app's one event stream. It is open while a company is active, online and on screen. */
export interface LiveUpdates {
  readonly subscribe: (handler: ChangeHandler) => () => void;
  readonly subscribeToImportProgress: (handler: ImportProgressHandler) => () => void;
  /** Returns the function that stops the updates. */
  readonly start: () => () => void;
}

interface LiveUpdateDependencies {
  readonly api: ApiClient;
  readonly session: Session;
  readonly connection: ConnectionMonitor;
  readonly invalidateTopics: (topics: readonly Topic[]) => Promise<void>;
}

export function createLiveUpdates(dependencies: LiveUpdateDependencies): LiveUpdates {
  const { api, session, connection, invalidateTopics } = dependencies;
  const handlers = new Set<ChangeHandler>();
  const progressHandlers = new Set<ImportProgressHandler>();
  let stream: { readonly scope: DataScope; readonly close: () => void } | undefined;

  function synchronizeStream(): void {
    const { company, scope } = session.store.getState();
    // A hidden browser tab is in the background too: HTTP/1.1 allows six connections per origin.
    const isOnScreen = AppState.currentState !== "background";
    const shouldListen = company !== null && connection.store.getState().isOnline && isOnScreen;
    if (!shouldListen || stream?.scope !== scope) closeStream();
    if (shouldListen) stream ??= { scope, close: openStream() };
  }

  function openStream(): () => void {
    const { scheduleRefetch, cancelRefetches } = createRefetchScheduler(invalidateTopics);
    const closeChangeStream = openChangeStream(api, {
      onChange(topics) {
        scheduleRefetch(topics);
        for (const handler of handlers) handler(topics);
      },
      onImportProgress(progress) {
        for (const handler of progressHandlers) handler(progress);
      },
    });
    return () => {
      closeChangeStream();
      cancelRefetches();
    };
  }

  function closeStream(): void {
    stream?.close();
    stream = undefined;
  }

  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    subscribeToImportProgress(handler) {
      progressHandlers.add(handler);
      return () => void progressHandlers.delete(handler);
    },
    start() {
      const appStateSubscription = AppState.addEventListener("change", synchronizeStream);
      const unsubscribeFromSession = session.store.subscribe(synchronizeStream);
      const unsubscribeFromConnection = connection.store.subscribe(synchronizeStream);
      synchronizeStream();
      return () => {
        appStateSubscription.remove();
        unsubscribeFromSession();
        unsubscribeFromConnection();
        closeStream();
      };
    },
  };
}
