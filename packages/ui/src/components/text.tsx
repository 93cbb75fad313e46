import { tva } from "@gluestack-ui/utils/nativewind-utils";
import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { containsArabic, getWritingDirection } from "../internal/text-direction";
import { TEXT_TONE_CLASSES, type TextTone } from "../internal/tones";
import { useFontScale, useHasLargeText, useIsRtl } from "../theme/layout";

export type { TextTone };

const VARIANT_CLASSES = {
  figure: "font-display text-[2rem] leading-[1.25]",
  heading: "font-display text-2xl leading-[1.3]",
  smallFigure: "font-display text-xl leading-[1.3]",
  title: "font-title text-lg leading-[1.35]",
  rowTitle: "font-title text-base leading-[1.375]",
  body: "font-body text-base leading-[1.5]",
  strong: "font-strong text-base leading-[1.5]",
  caption: "font-body text-sm leading-[1.43]",
  label: "font-strong text-sm leading-[1.43]",
  badge: "font-strong text-xs leading-[1.5]",
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { heading: 1, title: 2 };

/** These are large already, so they grow at half the rate of other text. */
const DISPLAY_VARIANTS: readonly TextVariant[] = ["figure", "heading"];

const getTextClasses = tva({
  base: "min-w-0 shrink",
  variants: {
    variant: VARIANT_CLASSES,
    tone: TEXT_TONE_CLASSES,
    align: { start: "text-left", center: "text-center", end: "text-right" },
    isTabular: { true: "tabular-nums" },
    isArabic: { true: "font-arabic-title leading-[1.7]" },
    isMirrored: { true: "" },
  },
  compoundVariants: [
    { isArabic: true, variant: ["body", "caption"], class: "font-arabic-body" },
    { isArabic: true, variant: ["strong", "label", "badge"], class: "font-arabic-strong" },
    { isMirrored: true, align: "start", class: "text-right" },
    { isMirrored: true, align: "end", class: "text-left" },
  ],
});

interface TextProps extends Omit<NativeTextProps, "style"> {
  /** `heading` and `title` have the heading role. */
  readonly variant?: TextVariant;
  readonly tone?: TextTone;
  /** Relative to the layout, whatever script the text is in. */
  readonly align?: "start" | "center" | "end";
  /** Gives digits equal widths, for quantities and money. */
  readonly isTabular?: boolean;
  /** Ignored with large text, unless `adjustsFontSizeToFit` is set. */
  readonly numberOfLines?: number;
  readonly maxFontSizeMultiplier?: number;
}

export function Text({
  variant = "body",
  tone = "neutral",
  align = "start",
  isTabular = false,
  numberOfLines,
  maxFontSizeMultiplier,
  className,
  children,
  ...props
}: TextProps): ReactElement {
  const isRtl = useIsRtl();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const text = extractText(children);
  const isArabic = isRtl || containsArabic(text);
  // React Native swaps left and right text alignment in a right-to-left layout; browsers do not.
  const isMirrored = isRtl && Platform.OS === "web";
  const headingLevel = props.role === undefined ? HEADING_LEVELS[variant] : undefined;
  const maxFontScale = maxFontSizeMultiplier ?? getDefaultMaxFontScale(variant, fontScale);
  // A line limit that suits the default size would cut off most of a large text.
  const hasLineLimit = !hasLargeText || props.adjustsFontSizeToFit;

  return (
    <NativeText
      {...(headingLevel !== undefined && { role: "heading", "aria-level": headingLevel })}
      {...props}
      numberOfLines={hasLineLimit ? numberOfLines : undefined}
      maxFontSizeMultiplier={maxFontScale}
      className={getTextClasses({
        variant,
        tone,
        align,
        isTabular,
        isArabic,
        isMirrored,
        className,
      })}
      style={{
        writingDirection: getWritingDirection(text, isRtl),
        // Phones fit the height too, and shrink to 4 points when rounding cuts a fixed line height.
        ...(props.adjustsFontSizeToFit && { lineHeight: undefined }),
        ...getWebScaleStyle(fontScale, maxFontScale),
      }}
    >
      {children}
    </NativeText>
  );
}

function getDefaultMaxFontScale(variant: TextVariant, fontScale: number): number | undefined {
  return fontScale > 1 && DISPLAY_VARIANTS.includes(variant) ? (1 + fontScale) / 2 : undefined;
}

/** React Native Web ignores `maxFontSizeMultiplier`. */
function getWebScaleStyle(fontScale: number, maxFontScale = Infinity): { zoom: number } | null {
  const isOverLimit = Platform.OS === "web" && fontScale > maxFontScale;
  return isOverLimit ? { zoom: maxFontScale / fontScale } : null;
}

function extractText(children: ReactNode): string {
  if (typeof children === "string") return children;
  return Children.toArray(children)
    .map((child) =>
      isValidElement<{ children?: ReactNode }>(child) ? extractText(child.props.children) : child,
    )
    .join("");
}
