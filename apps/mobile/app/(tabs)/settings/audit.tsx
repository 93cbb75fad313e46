import type { ReactElement } from "react";

import { AuditLogScreen } from "../../../src/features/audit/audit-log-screen";

export default function AuditLogRoute(): ReactElement {
  return <AuditLogScreen />;
}
