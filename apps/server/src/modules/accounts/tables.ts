import type { CodePurpose } from "@ridgeboard/domain/accounts/code-rules";
import type { Locale, ThemePreference } from "@ridgeboard/domain/accounts/preferences";
import type { Generated } from "kysely";

/** What verifying a registration code creates. */
export interface PendingRegistration {
  readonly user: {
    readonly displayName: string;
    readonly passwordHash: string;
    readonly locale: Locale;
  };
  readonly company: { readonly name: string; readonly currency: string; readonly timeZone: string };
}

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
  webLinks: {
    tokenHash: Buffer;
    sessionId: string;
    companyId: string;
    expiresAt: string;
  };
  challenges: {
    id: string;
    purpose: CodePurpose;
    email: string;
    codeHash: Buffer;
    failureCount: Generated<number>;
    registration: PendingRegistration | null;
    createdAt: Generated<string>;
    expiresAt: string;
  };
}
