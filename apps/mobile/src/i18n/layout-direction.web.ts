import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { getTextDirection } from "@ridgeboard/locales/text-direction";

/** A browser mirrors the page without a reload, so there is never a path to reopen. */
export async function applyLayoutDirection(locale: Locale): Promise<string | null> {
  document.documentElement.lang = locale;
  document.documentElement.dir = getTextDirection(locale);
  return null;
}
