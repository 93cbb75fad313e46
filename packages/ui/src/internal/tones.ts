import type { Tone } from "../theme/colors";

export type TextTone = Tone | "muted" | "onFill";

export const TEXT_TONE_CLASSES: Readonly<Record<TextTone, string>> = {
  neutral: "text-foreground",
  muted: "text-muted",
  accent: "text-accent-text",
  success: "text-success-text",
  warning: "text-warning-text",
  danger: "text-danger-text",
  onFill: "text-on-fill",
};

export const TINT_CLASSES: Readonly<Record<Tone, string>> = {
  neutral: "bg-pressed",
  accent: "bg-accent-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
};

export const FILL_CLASSES: Readonly<Record<Tone, string>> = {
  neutral: "bg-muted",
  accent: "bg-accent-text",
  success: "bg-success-text",
  warning: "bg-warning-text",
  danger: "bg-danger-text",
};
