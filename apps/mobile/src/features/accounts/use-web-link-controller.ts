import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import type { RouteOutput } from "@ridgeboard/domain/api/route";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useServices } from "../../state/services-context";

export const OVERVIEW_PATH = "/settings/reports";

interface WebLinkController {
  /** null while the link is being redeemed. */
  readonly error: Error | null;
  readonly retry: () => void;
}

export function useWebLinkController(token: string): WebLinkController {
  const { api, session } = useServices();
  const [error, setError] = useState<Error | null>(null);
  // The link works once, so a retry after a later failure reuses its response.
  const redemption = useRef<RouteOutput<typeof sessionRoutes.redeemWebLink>>(null);

  async function openOverview(): Promise<void> {
    if (redemption.current === null) {
      redemption.current = await api.send(sessionRoutes.redeemWebLink, { body: { token } });
    }
    const { companyId, ...tokens } = redemption.current;
    await session.signIn(tokens);
    await session.selectCompany(companyId, OVERVIEW_PATH);
  }

  const startRedemption = useEffectEvent(() => void openOverview().catch(setError));
  useEffect(() => startRedemption(), []);

  function retry(): void {
    setError(null);
    openOverview().catch(setError);
  }

  return { error, retry };
}
