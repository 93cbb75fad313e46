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
    refreshTokenHash: Buffer;
    createdAt: Generated<string>;
    lastUsedAt: Generated<string>;
  };
  accessTokens: {
    tokenHash: Buffer;
    userId: string;
    sessionId: string;
    expiresAt: string;
  };
}
