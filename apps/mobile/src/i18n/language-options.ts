import { type Locale, localeSchema } from "@ridgeboard/domain/accounts/preferences";
import type { TFunction } from "i18next";

export function listLanguageOptions(t: TFunction): { value: Locale; label: string }[] {
  return localeSchema.options.map((value) => ({ value, label: t(`settings.languages.${value}`) }));
}
