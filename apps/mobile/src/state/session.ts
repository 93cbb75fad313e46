import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type Company,
  type Profile,
  profileRoutes,
} from "@ridgeboard/domain/accounts/profile-routes";
import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";
import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { createStore, type StoreApi } from "zustand";

import type { ApiClient } from "../api/api-client";
import type { TokenManager } from "../api/token-manager";
import { clearImageCache } from "../device/image-cache";
import {
  buildScopeKey,
  createDataScope,
  type DataScope,
  restoreDataScope,
  deleteStoredScopes,
} from "./data-scope";
import { readJson, writeJson } from "./json-storage";

const SNAPSHOT_KEY = "ridgeboard.session";

/** The error code that ended the session. */
export type SignOutReason = "unauthenticated" | "deactivated";

export interface SessionState {
  readonly isRestored: boolean;
  /** null when signed out. */
  readonly profile: Profile | null;
  readonly company: Company | null;
  readonly scope: DataScope;
  /** null after a sign-out that the user asked for. */
  readonly signOutReason: SignOutReason | null;
  /** The URL to open once the user is signed in and has an active company. */
  readonly returnPath: string | null;
  /** An increment discards the navigation history and opens `returnPath` or the dashboard. */
  readonly navigationVersion: number;
}

export interface SessionActions {
  /** Loads the profile and activates the user's company if there is only one. May reject. */
  readonly signIn: (tokens: Tokens) => Promise<void>;
  /** Works offline. Wipes the tokens, the cache and the drafts. */
  readonly signOut: () => Promise<void>;
  /** Activates a company and opens `path`, the remembered URL or the dashboard. May reject. */
  readonly selectCompany: (companyId: string, path?: string) => Promise<void>;
  readonly setReturnPath: (path: string | null) => void;
}

export interface Session extends SessionActions {
  readonly store: StoreApi<SessionState>;
  readonly restoreSession: () => Promise<void>;
  /** Never rejects: the previous profile stays in use when the request fails. */
  readonly refreshProfile: () => Promise<void>;
  /** Signs out on this device only. */
  readonly endSession: (reason: SignOutReason | null) => Promise<void>;
  readonly restartNavigation: (path?: string) => void;
}

/** What a cold start without a network needs to open the app. */
interface SessionSnapshot {
  readonly serverUrl: string;
  readonly profile: Profile;
  readonly companyId?: string;
}

interface SessionDependencies {
  readonly serverUrl: string;
  readonly api: ApiClient;
  readonly tokens: TokenManager;
  readonly onSignIn: (profile: Profile) => void;
}

export function createSession({ serverUrl, api, tokens, onSignIn }: SessionDependencies): Session {
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    profile: null,
    company: null,
    scope: createDataScope(),
    signOutReason: null,
    returnPath: null,
    navigationVersion: 0,
  }));
  let lastRequestNumber = 0;
  let appliedRequestNumber = 0;

  async function restoreSession(): Promise<void> {
    // Without a readable session the app opens signed out.
    await loadStoredSession().catch(() => undefined);
    store.setState({ isRestored: true });
  }

  async function loadStoredSession(): Promise<void> {
    if (!(await tokens.restoreTokens())) return deleteStoredSession();
    const snapshot = await readJson<SessionSnapshot>(SNAPSHOT_KEY);
    if (snapshot?.serverUrl !== serverUrl) return loadAccount();
    await activateScope(snapshot.profile, findCompany(snapshot.profile, snapshot.companyId));
    void refreshProfile();
  }

  async function signIn(newTokens: Tokens): Promise<void> {
    await tokens.saveTokens(newTokens);
    await loadAccount();
  }

  async function loadAccount(): Promise<void> {
    const profile = await api.send(profileRoutes.getProfile, {});
    const [firstCompany = null, ...otherCompanies] = profile.companies;
    const company = otherCompanies.length === 0 ? firstCompany : null;
    const previousUser = store.getState().profile?.user;
    const replacesUser = previousUser !== undefined && previousUser.id !== profile.user.id;
    await activateScope(profile, company, replacesUser ? buildRestartState() : undefined);
    onSignIn(profile);
  }

  async function selectCompany(companyId: string, path?: string): Promise<void> {
    if (!findCompany(store.getState().profile, companyId)) await fetchProfile();
    const { profile, company: activeCompany } = store.getState();
    const company = findCompany(profile, companyId);
    if (!profile || !company) throw new ApiError("not_found");
    if (company.id === activeCompany?.id) restartNavigation(path);
    else await activateScope(profile, company, buildRestartState(path));
  }

  async function activateScope(
    profile: Profile,
    company: Company | null,
    extraState?: Partial<SessionState>,
  ): Promise<void> {
    const previousScope = store.getState().scope;
    const scopeKey = company ? buildScopeKey(serverUrl, profile.user.id, company.id) : undefined;
    const scope = scopeKey ? await restoreDataScope(scopeKey) : createDataScope();
    // A sign-out or another switch finished while storage was being read.
    if (previousScope.signal.aborted) return scope.close();

    previousScope.close();
    store.setState({ profile, company, scope, signOutReason: null, ...extraState });
    await Promise.all([saveSnapshot(profile, company), deleteStoredScopes(scopeKey)]);
  }

  async function fetchProfile(): Promise<void> {
    const { profile: currentProfile, isRestored } = store.getState();
    // Tokens without a profile: the connection dropped in the middle of signing in.
    if (currentProfile === null)
      return isRestored && tokens.hasTokens() ? loadAccount() : undefined;
    const requestNumber = ++lastRequestNumber;
    const profile = await api.send(profileRoutes.getProfile, {});
    if (requestNumber < appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;

    const previous = store.getState();
    if (JSON.stringify(profile) === JSON.stringify(previous.profile)) return;
    // Another browser tab signed in as a different user and replaced the shared cookie.
    if (profile.user.id !== previous.profile?.user.id) return loadAccount();
    const company = findCompany(profile, previous.company?.id);
    // The profile lists active memberships only.
    if (previous.company && !company) return revokeSession("deactivated");
    store.setState({ profile, company });
    await saveSnapshot(profile, company);
  }

  function refreshProfile(): Promise<void> {
    return fetchProfile().catch(() => undefined);
  }

  function revokeSession(reason: SignOutReason | null): Promise<void> {
    void tokens.revokeTokens();
    return endSession(reason);
  }

  async function endSession(signOutReason: SignOutReason | null): Promise<void> {
    const { profile, scope } = store.getState();
    if (profile === null) return;
    scope.close();
    store.setState({ profile: null, company: null, scope: createDataScope(), signOutReason });
    await Promise.all([tokens.clearTokens(), deleteStoredSession()]);
  }

  function restartNavigation(path?: string): void {
    store.setState(buildRestartState(path));
  }

  function buildRestartState(path?: string): Partial<SessionState> {
    const { returnPath, navigationVersion } = store.getState();
    return { returnPath: path ?? returnPath, navigationVersion: navigationVersion + 1 };
  }

  async function saveSnapshot(profile: Profile, company: Company | null): Promise<void> {
    const snapshot: SessionSnapshot = { serverUrl, profile, companyId: company?.id };
    await writeJson(SNAPSHOT_KEY, snapshot);
  }

  return {
    store,
    restoreSession,
    refreshProfile,
    endSession,
    restartNavigation,
    signIn,
    signOut: () => revokeSession(null),
    selectCompany,
    setReturnPath: (returnPath) => store.setState({ returnPath }),
  };
}

function findCompany(profile: Profile | null, companyId: string | undefined): Company | null {
  return profile?.companies.find((company) => company.id === companyId) ?? null;
}

async function deleteStoredSession(): Promise<void> {
  await Promise.all([
    AsyncStorage.removeItem(SNAPSHOT_KEY),
    deleteStoredScopes(),
    clearImageCache(),
  ]);
}
