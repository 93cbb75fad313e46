import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { WebLinkScreen } from "../src/features/accounts/web-link-screen";

export default function WebLinkRoute(): ReactElement {
  const { "#": token = "" } = useLocalSearchParams<{ "#"?: string }>();
  return <WebLinkScreen key={token} token={token} />;
}
