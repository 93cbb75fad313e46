import { Button } from "@ridgeboard/ui/components/button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePreferences } from "../../../state/use-preferences";

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { locale, changePreferences } = usePreferences();
  const otherLocale = locale === "ar" ? "en" : "ar";
  return (
    <Button
      variant="ghost"
      size="compact"
      icon="globe"
      className="self-end"
      label={t(`settings.languages.${otherLocale}`)}
      onPress={() => changePreferences({ locale: otherLocale })}
    />
  );
}
