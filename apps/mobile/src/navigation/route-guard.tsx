import {
  type Href,
  router,
  useIsFocused,
  useNavigation,
  useSegments,
  useUnstableGlobalHref,
} from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { useServices } from "../state/services-context";
import { useSessionState } from "../state/use-session";
import { decideRoute, getRouteAccess, type RedirectDecision } from "./route-decision";

interface RouteGuardProps {
  readonly routeName: string;
  readonly children: ReactNode;
}

/** Wraps each screen of the root stack, so no screen renders without the session that it needs. */
export function RouteGuard({ routeName, children }: RouteGuardProps): ReactNode {
  const { setReturnPath } = useServices().session;
  const session = useSessionState((state) => state);
  const [mountedVersion] = useState(session.navigationVersion);
  const [wasAllowed, setWasAllowed] = useState(false);

  const decision = decideRoute(routeName, {
    isSignedIn: session.profile !== null,
    hasCompany: session.company !== null,
    signOutReason: session.signOutReason,
    returnPath: session.returnPath,
    isOutdated: mountedVersion !== session.navigationVersion,
    wasAllowed,
  });
  if (decision.kind === "allow" && !wasAllowed) setWasAllowed(true);

  const isDestination = wasAllowed && ["company", "public"].includes(getRouteAccess(routeName));
  useEffect(() => {
    if (isDestination) setReturnPath(null);
  }, [isDestination, setReturnPath]);

  if (decision.kind === "redirect") return <StackRedirect routeName={routeName} {...decision} />;
  return children;
}

/** Replaces the whole root stack, so Back cannot return to a screen that would redirect again. */
function StackRedirect({
  routeName,
  path,
  remembersUrl,
}: RedirectDecision & { readonly routeName: string }): null {
  const { setReturnPath } = useServices().session;
  const navigation = useNavigation();
  const requestedUrl = useUnstableGlobalHref();
  const isFocused = useIsFocused();
  // The router publishes a new screen's URL one render after it has mounted that screen.
  const isUrlCurrent = useSegments()[0] === routeName.split("/")[0];
  const canRedirect = isFocused && (isUrlCurrent || !remembersUrl);

  const replaceStack = useEffectEvent(() => {
    if (remembersUrl) setReturnPath(requestedUrl);
    if (navigation.getState()?.index) router.dismissAll();
    // Web stacks have no anchor; BackButton leads to the parent there.
    router.replace(path as Href, { withAnchor: Platform.OS !== "web" });
  });
  useEffect(() => {
    if (canRedirect) replaceStack();
  }, [canRedirect]);

  return null;
}
