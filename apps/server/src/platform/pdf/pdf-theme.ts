import type { PaperSize } from "@ridgeboard/domain/printing/paper-size";

/** The app's light theme. */
export const COLORS = {
  foreground: "#1e1e1e",
  muted: "#636363",
  surface: "#f3f3f3",
  border: "#dadada",
  accent: "#3c6ec8",
};

export const TONES = {
  neutral: { color: COLORS.muted, backgroundColor: COLORS.surface },
  accent: { color: "#2c5aae", backgroundColor: "#e8eef8" },
  danger: { color: "#b02a2a", backgroundColor: "#f8e8e8" },
  warning: { color: "#6e6410", backgroundColor: "#f7f5e4" },
  success: { color: "#1e7019", backgroundColor: "#e5f7e4" },
};

export type Tone = keyof typeof TONES;

/** In points. */
export const PAGE_SIZES: Readonly<Record<PaperSize, { width: number; height: number }>> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};
