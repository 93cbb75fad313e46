import { Font, Text as PdfText, View } from "@react-pdf/renderer";
import type { TextDirection } from "@ridgeboard/locales/text-direction";
import { type ReactElement, use } from "react";

import { COLORS } from "./pdf-theme";
import { DirectionContext, type Style } from "./row";
import { wrapText } from "./wrap-text";

const ARABIC_CHARACTER = /\p{Script=Arabic}/u;
const CONTROL_CHARACTERS = /\p{Cc}/gu;
const EMOJI_AND_DIRECTION_MARKS =
  /\p{Extended_Pictographic}?\uFE0F|[\p{Emoji_Presentation}\p{Bidi_Control}\u200D]/gu;
/** Optional in writing, and React PDF draws them over the neighboring letter. */
const ARABIC_VOWEL_MARKS = /[\u064B-\u0652]/g;
const UNSUPPORTED_SCRIPTS =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Common}\p{sc=Inherited}]/gu;
/** An amount in Arabic-Indic digits, then a currency symbol in another script, such as "US$". */
const ARABIC_AMOUNT_WITH_SYMBOL = /^(-?[٠-٩\u00A0]+٫[٠-٩]+)\u00A0(\P{sc=Arabic}+)$/u;
/** Cairo's ascent exceeds that of the Latin fonts by this much, in ems. */
const ARABIC_BASELINE_OFFSET = 0.28;
const DEFAULT_FONT_SIZE = 10;

interface Typography {
  readonly font?: "body" | "strong" | "title";
  readonly size?: number;
  readonly color?: string;
}

interface LineLimit {
  readonly count: number;
  /** In points. */
  readonly width: number;
}

interface TextProps extends Typography {
  /** Relative to the document, whatever script the text is in. */
  readonly align?: "start" | "end";
  readonly style?: Style;
  /** Truncates the text with an ellipsis. */
  readonly lineLimit?: LineLimit;
  /** One value. Its first letter sets its direction, so join no user's text to a label. */
  readonly children: string;
}

export function Text({
  align = "start",
  style = {},
  lineLimit,
  children,
  ...typography
}: TextProps): ReactElement {
  const textAlign = (use(DirectionContext) === "ltr") === (align === "start") ? "left" : "right";
  const text = moveCurrencySymbolLeft(replaceUnprintableCharacters(children));
  const textStyle: Style = { ...getTextStyle(text, typography), textAlign };
  if (!lineLimit) return <PdfText style={[textStyle, style]}>{text}</PdfText>;
  // One element per line: a newline character would add Helvetica, which is not embedded.
  return (
    <View style={style}>
      {splitIntoLines(text, typography, lineLimit).map((line, index) => (
        <PdfText key={index} style={[textStyle, { maxLines: 1, textOverflow: "ellipsis" }]}>
          {line}
        </PdfText>
      ))}
    </View>
  );
}

export function getTextStyle(
  text: string,
  { font, size = DEFAULT_FONT_SIZE, color = COLORS.foreground }: Typography,
): Style {
  const isArabic = ARABIC_CHARACTER.test(text);
  return {
    color,
    fontSize: size,
    fontFamily: [getFontFamily(text, font), "body"],
    lineHeight: isArabic ? 1.6 : 1.35,
    top: isArabic ? -ARABIC_BASELINE_OFFSET * size : 0,
    // React PDF misapplies right-to-left kerning, which closes the space before a word.
    fontFeatureSettings: { kern: !isArabic },
    direction: detectDirection(text),
  };
}

function getFontFamily(text: string, font: Typography["font"] = "body"): string {
  return ARABIC_CHARACTER.test(text) ? `arabic-${font}` : font;
}

function splitIntoLines(
  text: string,
  { font, size = DEFAULT_FONT_SIZE }: Typography,
  { count, width }: LineLimit,
): string[] {
  const fontFamily = getFontFamily(text, font);
  const fontData = Font.getFont({ fontFamily }).data;
  if (!fontData) throw new Error(`Font family "${fontFamily}" is not loaded`);
  const features = { kern: !ARABIC_CHARACTER.test(text) };
  const maxAdvanceWidth = (width / size) * fontData.unitsPerEm;
  return wrapText(
    text.trim(),
    count,
    (line) => fontData.layout(line, features).advanceWidth <= maxAdvanceWidth,
  );
}

/** A character that no font has would be drawn as an unrelated glyph. */
function replaceUnprintableCharacters(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, " ")
    .replace(EMOJI_AND_DIRECTION_MARKS, "")
    .replace(ARABIC_VOWEL_MARKS, "")
    .replace(UNSUPPORTED_SCRIPTS, "?");
}

/** Without its direction marks such an amount runs left to right, unlike in the app. */
function moveCurrencySymbolLeft(text: string): string {
  return text.replace(ARABIC_AMOUNT_WITH_SYMBOL, "$2\u00A0$1");
}

/** Text without letters, such as a phone number, runs left to right in both languages. */
function detectDirection(text: string): TextDirection {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? "";
  return ARABIC_CHARACTER.test(firstLetter) ? "rtl" : "ltr";
}
