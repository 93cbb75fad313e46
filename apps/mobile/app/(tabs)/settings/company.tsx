import { CompanySettingsScreen } from "../../../src/features/companies/company-settings-screen";
import type { ReactElement } from "react";

export default function CompanySettingsRoute(): ReactElement {
  return <CompanySettingsScreen />;
}
