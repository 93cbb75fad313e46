import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { type Topic, TOPICS } from "@ridgeboard/domain/api/topics";
import type { ApiError } from "@ridgeboard/domain/errors/api-error";
import { createI18n } from "@ridgeboard/locales/create-i18n";
import type { i18n as I18n } from "i18next";
import { AppState } from "react-native";

import { type ApiClient, createApiClient } from "../api/api-client";
import { type ConnectionMonitor, createConnectionMonitor } from "../api/connection-monitor";
import { invalidateQueriesByTopic } from "../api/query-cache";
import type { ServerConnection } from "../api/run-request";
import { createTokenManager } from "../api/token-manager";
import { createTokenStorage } from "../api/token-storage";
import "../i18n/intl-polyfills";
import { createLiveUpdates, type LiveUpdates } from "./live-updates";
import { createPreferences, type Preferences } from "./preferences";
import { createSession, type Session } from "./session";

/** The app's state and I/O outside React. An entry point creates it once. */
export interface Services {
  readonly serverUrl: string;
  readonly api: ApiClient;
  readonly session: Session;
  readonly preferences: Preferences;
  readonly connection: ConnectionMonitor;
  readonly liveUpdates: LiveUpdates;
  readonly i18n: I18n;
  /** Refetches what is on screen for `topics`, the profile included. Never rejects. */
  readonly invalidateTopics: (topics: readonly Topic[]) => Promise<void>;
  /** Loads the stored preferences and session, once. A background task awaits it before `api`. */
  readonly restore: () => Promise<void>;
  /** Starts the listeners and timers of the running app. Returns the function that stops them. */
  readonly start: () => () => void;
}

export function createServices(server: ServerConnection): Services {
  const { serverUrl } = server;
  const tokenStorage = createTokenStorage(serverUrl);
  const tokens = createTokenManager(server, tokenStorage, () => {
    // Another browser tab may have replaced the shared cookie with a different user's.
    if (tokenStorage.sharing) void session.refreshProfile();
  });
  const connection = createConnectionMonitor(server);
  const api: ApiClient = createApiClient({
    server,
    transportHeaders: tokenStorage.transportHeaders,
    tokens,
    connection,
    getScope: () => {
      const { company, scope } = session.store.getState();
      return { companyId: company?.id ?? null, signal: scope.signal };
    },
    onRefusal: handleRefusal,
  });
  const preferences = createPreferences(async (body) => {
    if (session.store.getState().profile === null) throw new Error("No user is signed in");
    return api.send(profileRoutes.updateProfile, { body });
  });
  const session: Session = createSession({
    serverUrl,
    api,
    tokens,
    onSignIn: ({ user }) => preferences.adoptAccountPreferences(user),
  });
  const liveUpdates = createLiveUpdates({ api, session, connection, invalidateTopics });
  const i18n = createI18n(preferences.store.getState().locale);
  preferences.store.subscribe(({ locale }) => {
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  });
  let restoration: Promise<void> | undefined;

  function handleRefusal({ code }: ApiError): void {
    if (code === "forbidden") void session.refreshProfile();
    if (code === "deactivated") void tokens.revokeTokens();
    if (code === "deactivated" || code === "unauthenticated") void session.endSession(code);
  }

  async function invalidateTopics(topics: readonly Topic[]): Promise<void> {
    const isProfileStale = profileRoutes.getProfile.topics.some((topic) => topics.includes(topic));
    await Promise.all([
      invalidateQueriesByTopic(session.store.getState().scope.queryClient, topics),
      isProfileStale && session.refreshProfile(),
    ]);
  }

  async function refreshAllData(): Promise<void> {
    // A request that was sent into a dead connection would otherwise block until its timeout.
    await session.store.getState().scope.queryClient.cancelQueries({ type: "active" });
    await invalidateTopics(TOPICS);
  }

  async function restoreState(): Promise<void> {
    await preferences.restorePreferences();
    await session.restoreSession();
    // The reload that changes the layout direction can interrupt the request that saves it.
    void preferences.saveUnsavedPreferences();
  }

  function start(): () => void {
    const appStateSubscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void refreshAllData();
    });
    const stopFunctions = [
      () => appStateSubscription.remove(),
      connection.start(),
      connection.store.subscribe(({ isOnline }) => {
        if (isOnline) void refreshAllData();
      }),
      liveUpdates.start(),
      tokenStorage.sharing?.subscribeToSignOut(() => void session.endSession(null)),
    ];
    return () => stopFunctions.forEach((stop) => stop?.());
  }

  return {
    serverUrl,
    api,
    session,
    preferences,
    connection,
    liveUpdates,
    i18n,
    invalidateTopics,
    restore: () => (restoration ??= restoreState()),
    start,
  };
}
