import type { ReactElement } from "react";

import { DeviceListScreen } from "../../../src/features/accounts/device-list-screen";

export default function DevicesRoute(): ReactElement {
  return <DeviceListScreen />;
}
