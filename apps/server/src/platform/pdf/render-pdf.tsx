import { createRequire } from "node:module";

import { Document, Font, renderToBuffer } from "@react-pdf/renderer";
import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { getTextDirection } from "@ridgeboard/locales/text-direction";
import type { ReactNode } from "react";

import { DirectionContext } from "./row";

const PRODUCT_NAME = "Ridgeboard";
/** Any short token, or an ordinary word of up to 20 letters. Long codes and numbers do not match. */
const UNBREAKABLE_WORD = /^(.{0,11}|\p{P}?\p{Lu}?[\p{Ll}\p{Lo}]{1,19}\p{P}*)$/u;
const WORD_PART = /[^-]{1,11}-?|-/gu;

const require = createRequire(import.meta.url);
const FONT_PATHS = {
  body: require.resolve("@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf"),
  strong:
    require.resolve("@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf"),
  title: require.resolve("@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf"),
  "arabic-body": require.resolve("@expo-google-fonts/cairo/400Regular/Cairo_400Regular.ttf"),
  "arabic-strong": require.resolve("@expo-google-fonts/cairo/600SemiBold/Cairo_600SemiBold.ttf"),
  "arabic-title": require.resolve("@expo-google-fonts/cairo/700Bold/Cairo_700Bold.ttf"),
};

for (const [family, fontPath] of Object.entries(FONT_PATHS)) {
  Font.register({ family, src: fontPath });
}
Font.registerHyphenationCallback(splitLongWord);

interface PdfMetadata {
  readonly title: string;
  readonly locale: Locale;
}

/** Layout is CPU-bound and the library is large, so only worker tasks may import this module. */
export async function renderPdf(
  { title, locale }: PdfMetadata,
  pages: ReactNode,
): Promise<Uint8Array> {
  // Text with a `lineLimit` measures itself while rendering, before React PDF loads the fonts.
  await Promise.all(Object.keys(FONT_PATHS).map((fontFamily) => Font.load({ fontFamily })));
  return renderToBuffer(
    <Document title={title} language={locale} creator={PRODUCT_NAME} producer={PRODUCT_NAME}>
      <DirectionContext value={getTextDirection(locale)}>{pages}</DirectionContext>
    </Document>,
  );
}

/** Lets a word wider than its column wrap. An inserted hyphen would read as part of a SKU. */
function splitLongWord(word: string): { string: string; hyphen: null }[] {
  const parts = UNBREAKABLE_WORD.test(word) ? null : word.match(WORD_PART);
  return (parts ?? [word]).map((part) => ({ string: part, hyphen: null }));
}
