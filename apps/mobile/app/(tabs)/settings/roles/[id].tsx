import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RoleScreen } from "../../../../src/features/roles/role-screen";

export default function RoleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoleScreen key={id} roleId={id} />;
}
