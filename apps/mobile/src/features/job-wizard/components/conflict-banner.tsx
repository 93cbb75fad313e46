import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface ConflictBannerProps {
  readonly state: "open" | "reloading" | "resolved";
  readonly onReload: () => void;
}

export function ConflictBanner({ state, onReload }: ConflictBannerProps): ReactElement {
  const { t } = useTranslation();
  if (state === "resolved") return <Banner message={t("jobs.wizard.reloaded")} />;
  return (
    <Banner
      tone="warning"
      title={t("jobs.errors.version_conflict")}
      message={t("jobs.wizard.conflictMessage")}
      action={{ label: t("jobs.wizard.reload"), isBusy: state === "reloading", onPress: onReload }}
    />
  );
}
