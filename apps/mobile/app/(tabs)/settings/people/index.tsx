import { PeopleScreen } from "../../../../src/features/people/people-screen";
import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

export default function PeopleRoute(): ReactElement {
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  return <PeopleScreen isInviteRequested={invite === "1"} />;
}
