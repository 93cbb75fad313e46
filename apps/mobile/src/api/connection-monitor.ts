import { addNetworkStateListener } from "expo-network";
import { createStore, type StoreApi } from "zustand";

import { runRequest, type ServerConnection } from "./run-request";

const PROBE_TIMEOUT_MS = 6_000;
const OFFLINE_PROBE_INTERVAL_MS = 3_000;

/** Online means that the server answers. The device's network state only triggers probes. */
export interface ConnectionMonitor {
  readonly store: StoreApi<{ readonly isOnline: boolean }>;
  readonly recordReply: () => void;
  readonly probeServer: () => Promise<void>;
  /** Returns the function that stops monitoring. */
  readonly start: () => () => void;
}

export function createConnectionMonitor({ serverUrl, fetch }: ServerConnection): ConnectionMonitor {
  const store = createStore(() => ({ isOnline: true }));
  let replyCount = 0;

  function recordReply(): void {
    replyCount += 1;
    if (!store.getState().isOnline) store.setState({ isOnline: true });
  }

  async function probeServer(): Promise<void> {
    const replyCountAtStart = replyCount;
    try {
      await runRequest(requestHealth, { timeoutMs: PROBE_TIMEOUT_MS });
      recordReply();
    } catch {
      if (replyCount === replyCountAtStart) store.setState({ isOnline: false });
      // Another request got a reply during the probe, so the result is inconclusive.
      else await probeServer();
    }
  }

  async function requestHealth(signal: AbortSignal): Promise<void> {
    const response = await fetch(`${serverUrl}/api/health`, { signal });
    if (!response.ok) throw new Error(`GET /health returned status ${response.status}`);
    // A captive portal answers 200 with HTML, which fails to parse.
    await response.json();
  }

  function start(): () => void {
    let isDeviceConnected = true;
    void probeServer();
    const subscription = addNetworkStateListener(({ isConnected }) => {
      isDeviceConnected = isConnected !== false;
      void probeServer();
    });
    const timer = setInterval(() => {
      // A probe can still succeed just after the device reports that its network is gone.
      if (!store.getState().isOnline || !isDeviceConnected) void probeServer();
    }, OFFLINE_PROBE_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }

  return { store, recordReply, probeServer, start };
}
