import type { SignOutReason } from "../state/session";

export type RouteAccess = "guest" | "public" | "account" | "company";

/** By first URL segment. Every other route needs an active company. */
const ACCESS_BY_SEGMENT: Readonly<Record<string, RouteAccess>> = {
  "sign-in": "guest",
  register: "guest",
  verify: "guest",
  "forgot-password": "guest",
  "reset-password": "guest",
  "(auth)": "guest",
  invite: "public",
  "web-link": "public",
  "+not-found": "public",
  companies: "account",
};

export interface RouteContext {
  readonly isSignedIn: boolean;
  readonly hasCompany: boolean;
  readonly signOutReason: SignOutReason | null;
  readonly returnPath: string | null;
  /** The route was opened before the latest company switch. */
  readonly isOutdated: boolean;
  /** The route has been on screen, as opposed to requested by a link. */
  readonly wasAllowed: boolean;
}

export interface RedirectDecision {
  readonly kind: "redirect";
  readonly path: string;
  /** The requested URL becomes the session's `returnPath`. */
  readonly remembersUrl: boolean;
}

export type RouteDecision = { readonly kind: "allow" } | RedirectDecision;

/** `routeName` names a screen of the root stack, such as "(tabs)" or "invite/[token]". */
export function getRouteAccess(routeName: string): RouteAccess {
  return ACCESS_BY_SEGMENT[routeName.split("/")[0] ?? ""] ?? "company";
}

export function decideRoute(routeName: string, context: RouteContext): RouteDecision {
  if (routeName === "index") return createRedirect(getStartPath(context));

  const access = getRouteAccess(routeName);
  if (access === "guest") {
    return context.isSignedIn ? createRedirect(getStartPath(context)) : { kind: "allow" };
  }
  // Passing through "/" replaces the tabs, which discards their stacks.
  if (context.isOutdated) return createRedirect("/");
  if (access === "public") return { kind: "allow" };
  if (!context.isSignedIn) {
    // After a sign-out, the next user of the phone must not land on the previous user's screen.
    const isInterrupted = !context.wasAllowed || context.signOutReason === "unauthenticated";
    return createRedirect("/sign-in", access === "company" && isInterrupted);
  }
  if (access === "company" && !context.hasCompany) return createRedirect("/companies", true);
  return { kind: "allow" };
}

function getStartPath({ isSignedIn, hasCompany, returnPath }: RouteContext): string {
  if (!isSignedIn) return "/sign-in";
  // "/" redirects to the start path, so returning to it would loop.
  const path = returnPath === null || returnPath === "/" ? "/dashboard" : returnPath;
  return !hasCompany && getRouteAccess(path.slice(1)) === "company" ? "/companies" : path;
}

function createRedirect(path: string, remembersUrl = false): RedirectDecision {
  return { kind: "redirect", path, remembersUrl };
}
