import { MemberScreen } from "../../../../src/features/people/member-screen";
import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

export default function MemberRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen memberId={id} />;
}
