import type { ReactElement } from "react";

import { RequestQueueScreen } from "../../../src/features/equipment/request-queue-screen";

export default function RequestQueueRoute(): ReactElement {
  return <RequestQueueScreen />;
}
