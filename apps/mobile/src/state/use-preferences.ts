import { useStore } from "zustand";

import type { Preferences, PreferenceValues } from "./preferences";
import { useServices } from "./services-context";

/** The language and theme. A change is stored on the device and on the signed-in account. */
export function usePreferences(): PreferenceValues & Pick<Preferences, "changePreferences"> {
  const { store, changePreferences } = useServices().preferences;
  const locale = useStore(store, (state) => state.locale);
  const theme = useStore(store, (state) => state.theme);
  return { locale, theme, changePreferences };
}
