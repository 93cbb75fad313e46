// Importing each weight by subpath keeps the families' other weights out of the bundle.
import { Cairo_400Regular } from "@expo-google-fonts/cairo/400Regular";
import { Cairo_600SemiBold } from "@expo-google-fonts/cairo/600SemiBold";
import { Cairo_700Bold } from "@expo-google-fonts/cairo/700Bold";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";

import { useIsRtl } from "./layout";

const FONT_SOURCES = {
  Cairo_400Regular,
  Cairo_600SemiBold,
  Cairo_700Bold,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
};

export type FontNames = Readonly<Record<"body" | "strong" | "title", keyof typeof FONT_SOURCES>>;

const LATIN_FONTS: FontNames = {
  body: "SourceSans3_400Regular",
  strong: "SourceSans3_600SemiBold",
  title: "Montserrat_600SemiBold",
};
const ARABIC_FONTS: FontNames = {
  body: "Cairo_400Regular",
  strong: "Cairo_600SemiBold",
  title: "Cairo_700Bold",
};

/** Loads the fonts and returns true once loading has ended. On failure, system fonts apply. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...FONT_SOURCES, ...Feather.font });
  return isLoaded || error !== null;
}

/** Returns the active language's font families for native headers, tab bars and SVG text. */
export function useFontNames(): FontNames {
  return useIsRtl() ? ARABIC_FONTS : LATIN_FONTS;
}
