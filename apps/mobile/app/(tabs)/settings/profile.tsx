import type { ReactElement } from "react";

import { ProfileScreen } from "../../../src/features/accounts/profile-screen";

export default function ProfileRoute(): ReactElement {
  return <ProfileScreen />;
}
