import type { Locale, ThemePreference } from "@ridgeboard/domain/accounts/preferences";
import { getLocales } from "expo-localization";
import { createStore, type StoreApi } from "zustand";

import { readJson, writeJson } from "./json-storage";

const STORAGE_KEY = "ridgeboard.preferences";

export interface PreferenceValues {
  readonly locale: Locale;
  readonly theme: ThemePreference;
}

interface PreferenceState extends PreferenceValues {
  /** Choices made while signed out or offline. They win over the account's values. */
  readonly unsaved: Partial<PreferenceValues>;
}

export interface Preferences {
  readonly store: StoreApi<PreferenceState>;
  readonly restorePreferences: () => Promise<void>;
  readonly changePreferences: (changes: Partial<PreferenceValues>) => void;
  readonly adoptAccountPreferences: (accountValues: PreferenceValues) => void;
  /** Never rejects: choices that did not reach the account stay in `unsaved`. */
  readonly saveUnsavedPreferences: () => Promise<void>;
}

export function createPreferences(
  saveToAccount: (changes: Partial<PreferenceValues>) => Promise<unknown>,
): Preferences {
  const store = createStore<PreferenceState>(() => ({
    locale: getLocales()[0]?.languageCode === "ar" ? "ar" : "en",
    theme: "system",
    unsaved: {},
  }));

  function updateState(changes: Partial<PreferenceState>): void {
    void writeJson(STORAGE_KEY, { ...store.getState(), ...changes });
    store.setState(changes);
  }

  async function saveUnsavedPreferences(): Promise<void> {
    const { unsaved } = store.getState();
    if (Object.keys(unsaved).length === 0) return;
    try {
      await saveToAccount(unsaved);
    } catch {
      return;
    }
    if (store.getState().unsaved === unsaved) updateState({ unsaved: {} });
  }

  return {
    store,
    saveUnsavedPreferences,
    async restorePreferences() {
      store.setState((await readJson<PreferenceState>(STORAGE_KEY)) ?? {});
    },
    changePreferences(changes) {
      updateState({ ...changes, unsaved: { ...store.getState().unsaved, ...changes } });
      void saveUnsavedPreferences();
    },
    adoptAccountPreferences({ locale, theme }) {
      updateState({ locale, theme, ...store.getState().unsaved });
      void saveUnsavedPreferences();
    },
  };
}
