import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../../src/navigation/screen-header";

export default function EquipmentRoute(): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={t("common.navigation.equipment")} />;
}
