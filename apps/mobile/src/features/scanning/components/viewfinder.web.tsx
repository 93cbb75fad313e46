import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Browsers scan by keyboard only: expo-camera's web decoder loads from a third-party host. */
export function Viewfinder(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      icon="scan"
      title={t("scanning.keyboard.title")}
      message={t("scanning.keyboard.message")}
    />
  );
}
