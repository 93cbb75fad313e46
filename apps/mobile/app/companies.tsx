import type { ReactElement } from "react";

import { OfflineFrame } from "../src/components/offline-frame";
import { CompanyPickerScreen } from "../src/features/companies/company-picker-screen";

export default function CompaniesRoute(): ReactElement {
  return (
    <OfflineFrame>
      <CompanyPickerScreen />
    </OfflineFrame>
  );
}
