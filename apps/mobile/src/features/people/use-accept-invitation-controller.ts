import {
  type InvitationAcceptance,
  type InvitationPreview,
  invitationRoutes,
} from "@ridgeboard/domain/people/invitation-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { QueryStatus } from "../../api/use-api-query";
import { useServices } from "../../state/services-context";
import { useSession } from "../../state/use-session";
import { setPendingEmail } from "../accounts";

interface AcceptInvitationController {
  readonly query: QueryStatus<InvitationPreview>;
  readonly hasJoined: boolean;
  readonly openCompany: (
    invitation: InvitationPreview,
    acceptance: InvitationAcceptance,
  ) => Promise<void>;
}

export function useAcceptInvitationController(token: string): AcceptInvitationController {
  const { t } = useTranslation();
  const toast = useToast();
  const { api } = useServices();
  const { profile, signIn, selectCompany } = useSession();
  const [hasJoined, setHasJoined] = useState(false);
  // The preview is a POST, which keeps the token out of request logs, so useApiQuery does not apply.
  const query = useQuery({
    queryKey: [invitationRoutes.previewInvitation.path, token],
    queryFn: ({ signal }) =>
      api.send(invitationRoutes.previewInvitation, { body: { token } }, { signal }),
    enabled: !hasJoined,
    gcTime: 0,
  });

  async function openCompany(
    invitation: InvitationPreview,
    { companyId, tokens }: InvitationAcceptance,
  ): Promise<void> {
    setHasJoined(true);
    if (!tokens && !profile) return openSignIn(invitation);
    try {
      if (tokens) await signIn(tokens);
      await selectCompany(companyId);
    } catch {
      // The link is used up, so signing in is the way to recover.
      openSignIn(invitation);
    }
  }

  function openSignIn({ companyName, email }: InvitationPreview): void {
    toast.show({ tone: "success", message: t("people.accept.joinedSignIn", { companyName }) });
    setPendingEmail(email);
    router.replace("/sign-in");
  }

  return { query, hasJoined, openCompany };
}
