import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AcceptInvitationScreen } from "../../src/features/people/accept-invitation-screen";

export default function InviteRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <AcceptInvitationScreen token={token} />;
}
