import type { ReactElement } from "react";

import { CompanySettingsScreen } from "../../../src/features/companies/company-settings-screen";

export default function CompanySettingsRoute(): ReactElement {
  return <CompanySettingsScreen />;
}
