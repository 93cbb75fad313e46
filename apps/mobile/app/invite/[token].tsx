import { AcceptInvitationScreen } from "../../src/features/people/accept-invitation-screen";
import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

export default function InviteRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <AcceptInvitationScreen token={token} />;
}
