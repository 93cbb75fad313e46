import { tokenRoutes, type Tokens } from "@ridgeboard/domain/accounts/token-routes";
import { sendRequest } from "@ridgeboard/domain/api/send-request";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import { runRequest, type ServerConnection } from "./run-request";
import type { TokenStorage } from "./token-storage-types";

export interface TokenManager {
  /** Resolves to false when the device is signed out. */
  readonly restoreTokens: () => Promise<boolean>;
  readonly hasTokens: () => boolean;
  readonly saveTokens: (tokens: Tokens) => Promise<void>;
  readonly clearTokens: () => Promise<void>;
  /** Ends the session on the server. Never rejects: signing out must work offline. */
  readonly revokeTokens: () => Promise<void>;
  /** Refreshes when there is no access token, or when the current one is `rejectedToken`. */
  readonly getAccessToken: (rejectedToken?: string) => Promise<string>;
}

export function createTokenManager(
  server: ServerConnection,
  storage: TokenStorage,
  onTokenReplaced: () => void,
): TokenManager {
  const requestOptions = { ...server, headers: storage.transportHeaders };
  let tokens: Partial<Tokens> | null = null;
  let pendingRefresh: Promise<string> | null = null;
  let refreshController = new AbortController();

  /** Cancels a refresh in flight, so that its late reply cannot restore an ended session. */
  function replaceTokens(nextTokens: Partial<Tokens> | null): void {
    refreshController.abort();
    refreshController = new AbortController();
    pendingRefresh = null;
    tokens = nextTokens;
  }

  async function getAccessToken(rejectedToken?: string): Promise<string> {
    if (pendingRefresh) return pendingRefresh;
    if (tokens === null) throw new ApiError("unauthenticated");
    if (tokens.accessToken && tokens.accessToken !== rejectedToken) return tokens.accessToken;

    const { signal } = refreshController;
    pendingRefresh =
      storage.sharing?.runExclusively(() => refreshTokens(signal)) ?? refreshTokens(signal);
    try {
      const accessToken = await pendingRefresh;
      if (rejectedToken !== undefined) onTokenReplaced();
      return accessToken;
    } finally {
      if (!signal.aborted) pendingRefresh = null;
    }
  }

  async function refreshTokens(cancelSignal: AbortSignal): Promise<string> {
    const body = { refreshToken: tokens?.refreshToken };
    const nextTokens = await runRequest(
      (signal) => sendRequest(tokenRoutes.refreshTokens, { body }, { ...requestOptions, signal }),
      { signals: [cancelSignal] },
    );
    tokens = nextTokens;
    await storage.writeTokens(nextTokens);
    return nextTokens.accessToken;
  }

  return {
    getAccessToken,
    hasTokens: () => tokens?.accessToken !== undefined,
    async restoreTokens() {
      replaceTokens(await storage.readTokens());
      return tokens !== null;
    },
    saveTokens(nextTokens) {
      replaceTokens(nextTokens);
      return storage.writeTokens(nextTokens);
    },
    clearTokens() {
      replaceTokens(null);
      return storage.clearTokens();
    },
    async revokeTokens() {
      const body = { refreshToken: tokens?.refreshToken };
      await runRequest((signal) =>
        sendRequest(tokenRoutes.signOut, { body }, { ...requestOptions, signal }),
      ).catch(() => undefined);
    },
  };
}
