import type { Locale, ThemePreference } from "@ridgeboard/domain/accounts/preferences";
import type { Generated } from "kysely";

export interface AccountsTables {
  users: {
    id: Generated<string>;
    email: string | null;
    passwordHash: string | null;
    displayName: string;
    searchText: string;
    locale: Generated<Locale>;
    theme: Generated<ThemePreference>;
    createdAt: Generated<string>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: string | null;
    isBrowser: boolean;
    lastExchangedTokenHash: Buffer | null;
    createdAt: Generated<string>;
    lastUsedAt: Generated<string>;
  };
  refreshTokens: {
    tokenHash: Buffer;
    sessionId: string;
    predecessorHash: Buffer | null;
    createdAt: Generated<string>;
  };
  accessTokens: {
    tokenHash: Buffer;
    userId: string;
    sessionId: string;
    expiresAt: string;
  };
}
