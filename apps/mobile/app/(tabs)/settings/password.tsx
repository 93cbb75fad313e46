import type { ReactElement } from "react";

import { ChangePasswordScreen } from "../../../src/features/accounts/change-password-screen";

export default function ChangePasswordRoute(): ReactElement {
  return <ChangePasswordScreen />;
}
