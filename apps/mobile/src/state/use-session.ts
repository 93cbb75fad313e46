import type { Company, Profile } from "@ridgeboard/domain/accounts/profile-routes";
import type { RouteDefinition } from "@ridgeboard/domain/api/route";
import type { Viewer } from "@ridgeboard/domain/permissions/permissions";
import { useState } from "react";
import { useStore } from "zustand";

import { useServices } from "./services-context";
import type { SessionActions, SessionState } from "./session";

type SessionView = SessionActions & Pick<SessionState, "profile" | "company" | "signOutReason">;

/** The session on any screen, signed in or not. The route guard navigates after each action. */
export function useSession(): SessionView {
  const { signIn, signOut, selectCompany, setReturnPath } = useServices().session;
  const profile = useSessionState((state) => state.profile);
  const company = useSessionState((state) => state.company);
  const signOutReason = useSessionState((state) => state.signOutReason);
  return { profile, company, signOutReason, signIn, signOut, selectCompany, setReturnPath };
}

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useServices().session.store, selector);
}

/** The user and their companies, on a screen that needs a signed-in user. */
export function useProfile(): Profile {
  const profile = useSessionState((state) => state.profile);
  return useRequiredValue(profile, "useProfile requires a signed-in user");
}

/** The active company and the user's role in it, on a screen that needs one. */
export function useCompany(): Company {
  const company = useSessionState((state) => state.company);
  return useRequiredValue(company, "useCompany requires an active company");
}

/** The argument of the domain's record-level rules. */
export function useViewer(): Viewer {
  const { user } = useProfile();
  const { role } = useCompany();
  return { userId: user.id, role };
}

/** Whether the user's role passes the route's access rule. Follows permission changes live. */
export function useCanCall({ access }: RouteDefinition): boolean {
  return useSessionState(({ profile, company }) => {
    if (access.level === "company") return company !== null && access.isAllowed(company.role);
    return access.level === "public" || profile !== null;
  });
}

/** Keeps the last value, because an open overlay renders once more after a sign-out. */
function useRequiredValue<Value>(value: Value | null, errorMessage: string): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  const result = value ?? lastValue;
  if (result === null) throw new Error(errorMessage);
  return result;
}
