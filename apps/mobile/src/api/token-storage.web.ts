import { TOKEN_TRANSPORT_HEADER } from "@ridgeboard/domain/accounts/token-routes";

import type { TokenStorage } from "./token-storage-types";

/** Scripts cannot delete an HttpOnly cookie, so this flag makes an offline sign-out persist. */
const SIGNED_OUT_KEY = "ridgeboard.signed-out";
const REFRESH_LOCK_NAME = "ridgeboard.refresh";

/** The server keeps the refresh token in an HttpOnly cookie, so no token is stored here. */
export function createTokenStorage(): TokenStorage {
  return {
    transportHeaders: { [TOKEN_TRANSPORT_HEADER]: "cookie" },
    readTokens: async () => (localStorage.getItem(SIGNED_OUT_KEY) === null ? {} : null),
    writeTokens: async () => localStorage.removeItem(SIGNED_OUT_KEY),
    clearTokens: async () => localStorage.setItem(SIGNED_OUT_KEY, "true"),
    sharing: { runExclusively, subscribeToSignOut },
  };
}

async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
  // The Web Locks API exists only in secure contexts.
  return window.isSecureContext ? navigator.locks.request(REFRESH_LOCK_NAME, task) : task();
}

function subscribeToSignOut(listener: () => void): () => void {
  function handleStorageEvent(event: StorageEvent): void {
    if (event.key === SIGNED_OUT_KEY && event.newValue !== null) listener();
  }
  window.addEventListener("storage", handleStorageEvent);
  return () => window.removeEventListener("storage", handleStorageEvent);
}
