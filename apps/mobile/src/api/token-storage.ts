import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";
import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./token-storage-types";

export function createTokenStorage(serverUrl: string): TokenStorage {
  // SecureStore keys allow only letters, digits, ".", "-" and "_".
  const key = `ridgeboard.tokens.${serverUrl.replace(/[^\w.-]/g, "_")}`;
  // Background tasks read the tokens while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    transportHeaders: {},
    async readTokens() {
      const json = await SecureStore.getItemAsync(key, options);
      return json === null ? null : (JSON.parse(json) as Tokens);
    },
    writeTokens: ({ accessToken, refreshToken }) =>
      SecureStore.setItemAsync(key, JSON.stringify({ accessToken, refreshToken }), options),
    clearTokens: () => SecureStore.deleteItemAsync(key, options),
  };
}
