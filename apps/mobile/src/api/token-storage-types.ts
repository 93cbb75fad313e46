import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";

export interface TokenStorage {
  /** Sent with every request, to tell the server how this client keeps its refresh token. */
  readonly transportHeaders: Readonly<Record<string, string>>;
  /** Resolves to null when the device is signed out. */
  readonly readTokens: () => Promise<Partial<Tokens> | null>;
  readonly writeTokens: (tokens: Tokens) => Promise<void>;
  readonly clearTokens: () => Promise<void>;
  /** Present where other instances of the app, such as browser tabs, share the refresh token. */
  readonly sharing?: {
    readonly runExclusively: <Result>(task: () => Promise<Result>) => Promise<Result>;
    readonly subscribeToSignOut: (listener: () => void) => () => void;
  };
}
