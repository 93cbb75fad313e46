import type { ReactElement } from "react";

import { RegisterScreen } from "../src/features/accounts/register-screen";

export default function RegisterRoute(): ReactElement {
  return <RegisterScreen />;
}
