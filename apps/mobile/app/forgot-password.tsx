import type { ReactElement } from "react";

import { ForgotPasswordScreen } from "../src/features/accounts/forgot-password-screen";

export default function ForgotPasswordRoute(): ReactElement {
  return <ForgotPasswordScreen />;
}
