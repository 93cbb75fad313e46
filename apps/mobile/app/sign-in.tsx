import type { ReactElement } from "react";

import { SignInScreen } from "../src/features/accounts/sign-in-screen";

export default function SignInRoute(): ReactElement {
  return <SignInScreen />;
}
