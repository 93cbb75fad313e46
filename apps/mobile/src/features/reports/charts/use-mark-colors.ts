import { type Tone, useIsDark, useThemeColors } from "@ridgeboard/ui/theme";

/** The fill of a bar or a segment. The accent and danger fills lack contrast on a dark card. */
export function useMarkColors(): Readonly<Record<Tone, string>> {
  const colors = useThemeColors();
  const isDark = useIsDark();
  return {
    neutral: colors.control,
    accent: isDark ? colors.accentText : colors.accent,
    danger: isDark ? colors.dangerText : colors.danger,
    warning: colors.warning,
    success: colors.successText,
  };
}
