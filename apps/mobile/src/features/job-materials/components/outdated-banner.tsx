import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function OutdatedBanner({ onUpdate }: { readonly onUpdate: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={t("movements.outdated.message")}
      action={{ label: t("movements.outdated.update"), onPress: onUpdate }}
    />
  );
}
