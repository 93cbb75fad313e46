import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ResetPasswordScreen } from "../src/features/accounts/reset-password-screen";

export default function ResetPasswordRoute(): ReactElement {
  const { challengeId } = useLocalSearchParams<{ challengeId?: string }>();
  if (!challengeId) return <Redirect href="/forgot-password" />;
  return <ResetPasswordScreen challengeId={challengeId} />;
}
