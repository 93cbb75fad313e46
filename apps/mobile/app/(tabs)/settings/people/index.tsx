import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PeopleScreen } from "../../../../src/features/people/people-screen";

export default function PeopleRoute(): ReactElement {
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  return <PeopleScreen isInviteRequested={invite === "1"} />;
}
