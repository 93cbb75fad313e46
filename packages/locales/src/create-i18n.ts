import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { createInstance, type i18n, type TFunction } from "i18next";

import { arabicCatalog } from "./ar";
import { englishCatalog } from "./en";
import { formatInteger } from "./format-number";
import { isolateText } from "./text-direction";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

/**
 * Catalogs interpolate a number as `{{count, integer}}` and a user's text as `{{name, isolate}}`.
 * Nothing is escaped here: React renders text as text, and the mail layout escapes its own HTML.
 */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: "en",
    initAsync: false,
    resources: { en: { translation: englishCatalog }, ar: { translation: arabicCatalog } },
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add("integer", (value: number, language) =>
    formatInteger(value, language as Locale),
  );
  instance.services.formatter?.add("isolate", (value: string, language) =>
    isolateText(value, language as Locale),
  );
  return instance;
}

let sharedInstance: i18n | undefined;

/** For text outside React, such as mail, PDFs and exports. */
export function getTranslator(locale: Locale): TFunction {
  sharedInstance ??= createI18n("en");
  return sharedInstance.getFixedT(locale);
}
