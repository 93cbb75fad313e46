import type { ReactElement } from "react";

import { AppProviders } from "../src/navigation/app-providers";
import { RootStack } from "../src/navigation/root-stack";

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
