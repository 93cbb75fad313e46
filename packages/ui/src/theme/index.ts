export { useThemeColors, useIsDark, type Tone } from "./colors";
export { useAppFonts, useFontNames } from "./fonts";
export { useFontScale, useHasLargeText, useHasMinWidth, useIsRtl, useIsWide } from "./layout";
