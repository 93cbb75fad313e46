export { useThemeColors, useIsDark, type ThemeColors, type Tone } from "./colors";
export { useAppFonts, useFontNames, type FontNames } from "./fonts";
export { useIsRtl, useIsWide, type Direction } from "./layout";
