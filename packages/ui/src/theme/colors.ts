import { useMemo } from "react";
import { useCSSVariable, useUniwind } from "uniwind";

/** The semantic colour of a badge, banner or icon tile. */
export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

const COLOR_VARIABLES = {
  page: "--color-page",
  surface: "--color-surface",
  card: "--color-card",
  border: "--color-border",
  control: "--color-control",
  foreground: "--color-foreground",
  muted: "--color-muted",
  onFill: "--color-on-fill",
  accent: "--color-accent",
  accentTint: "--color-accent-tint",
  accentText: "--color-accent-text",
  danger: "--color-danger",
  dangerText: "--color-danger-text",
  warning: "--color-warning",
  warningText: "--color-warning-text",
  success: "--color-success",
  successText: "--color-success-text",
};
const COLOR_NAMES = Object.keys(COLOR_VARIABLES);
const VARIABLE_NAMES = Object.values(COLOR_VARIABLES);

export type ThemeColors = Readonly<Record<keyof typeof COLOR_VARIABLES, string>>;

/** Returns the active theme's colours for code that takes no class names: navigators and SVG. */
export function useThemeColors(): ThemeColors {
  const values = useCSSVariable(VARIABLE_NAMES);
  return useMemo(
    () =>
      Object.fromEntries(COLOR_NAMES.map((name, index) => [name, values[index]])) as ThemeColors,
    [values],
  );
}

export function useIsDark(): boolean {
  return useUniwind().theme === "dark";
}
