import type { ReactElement } from "react";

import { RoleListScreen } from "../../../../src/features/roles/role-list-screen";

export default function RolesRoute(): ReactElement {
  return <RoleListScreen />;
}
