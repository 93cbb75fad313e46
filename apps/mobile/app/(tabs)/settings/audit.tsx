import { AuditLogScreen } from "../../../src/features/audit/audit-log-screen";
import type { ReactElement } from "react";

export default function AuditLogRoute(): ReactElement {
  return <AuditLogScreen />;
}
