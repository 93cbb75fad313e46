import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MemberScreen } from "../../../../src/features/people/member-screen";

export default function MemberRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen memberId={id} />;
}
