import { CompanyPickerScreen } from "../src/features/companies/company-picker-screen";
import type { ReactElement } from "react";

export default function CompaniesRoute(): ReactElement {
  return <CompanyPickerScreen />;
}
