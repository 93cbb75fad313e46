import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { VerifyScreen } from "../src/features/accounts/verify-screen";

export default function VerifyRoute(): ReactElement {
  const { challengeId } = useLocalSearchParams<{ challengeId?: string }>();
  if (!challengeId) return <Redirect href="/sign-in" />;
  return <VerifyScreen challengeId={challengeId} />;
}
