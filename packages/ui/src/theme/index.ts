export { useThemeColors, useIsDark, type Tone } from "./colors";
export { useAppFonts, useFontNames } from "./fonts";
export { useIsRtl, useIsWide } from "./layout";
