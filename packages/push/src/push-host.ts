import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { Profile } from "@ridgeboard/domain/accounts/profile-routes";
import type { RouteDefinition, RouteInput, RouteOutput } from "@ridgeboard/domain/api/route";
import type { Topic } from "@ridgeboard/domain/api/topics";

interface ReadonlyStore<State> {
  readonly getState: () => State;
  readonly subscribe: (listener: (state: State, previousState: State) => void) => () => void;
}

/**
 * The part of the app's services that the gateway uses. Background checks share the app's API
 * client, so two refreshes can never rotate the same refresh token.
 */
export interface PushHost {
  /** Loads the stored session, once. */
  readonly restore: () => Promise<void>;
  readonly api: {
    readonly send: <Route extends RouteDefinition>(
      route: Route,
      input: RouteInput<Route>,
    ) => Promise<RouteOutput<Route>>;
  };
  readonly session: { readonly store: ReadonlyStore<{ readonly profile: Profile | null }> };
  readonly preferences: { readonly store: ReadonlyStore<{ readonly locale: Locale }> };
  readonly liveUpdates: {
    readonly subscribe: (handler: (topics: readonly Topic[]) => void) => () => void;
  };
  readonly i18n: { readonly t: (key: "notifications.title") => string };
}
