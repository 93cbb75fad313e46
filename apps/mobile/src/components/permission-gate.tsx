import type { RouteDefinition } from "@ridgeboard/domain/api/route";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCanCall } from "../state/use-session";

interface PermissionGateProps {
  /** The write that the page exists for. */
  readonly route: RouteDefinition;
  readonly children: ReactNode;
}

/** Replaces a whole page with "Not permitted" when a link opens it for a role that may not use it. */
export function PermissionGate({ route, children }: PermissionGateProps): ReactNode {
  const canCall = useCanCall(route);
  if (canCall) return children;
  return (
    <Screen>
      <ForbiddenState />
    </Screen>
  );
}

export function ForbiddenState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title={t("common.states.forbiddenTitle")}
      message={t("errors.forbidden")}
    />
  );
}
