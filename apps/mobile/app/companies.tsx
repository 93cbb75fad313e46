import type { ReactElement } from "react";

import { CompanyPickerScreen } from "../src/features/companies/company-picker-screen";

export default function CompaniesRoute(): ReactElement {
  return <CompanyPickerScreen />;
}
