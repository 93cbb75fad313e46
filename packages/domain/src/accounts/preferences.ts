import { z } from "zod";

export const localeSchema = z.enum(["en", "ar"]);
export const themeSchema = z.enum(["system", "light", "dark"]);

export type Locale = z.infer<typeof localeSchema>;
export type ThemePreference = z.infer<typeof themeSchema>;
