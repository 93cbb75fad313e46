import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import { getTextDirection, type TextDirection } from "@ridgeboard/locales/text-direction";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { readJson, writeJson } from "../state/json-storage";

const RELOAD_RECORD_KEY = "ridgeboard.direction-reload";

interface ReloadRecord {
  readonly direction: TextDirection;
  readonly path: string | null;
}

/**
 * Native headers, tabs and gestures change direction only after a reload, so this reloads the app
 * when `locale` needs it. After the reload it resolves to the `currentPath` to reopen.
 */
export async function applyLayoutDirection(
  locale: Locale,
  currentPath: string,
): Promise<string | null> {
  const direction = getTextDirection(locale);
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  const lastReload = await readJson<ReloadRecord>(RELOAD_RECORD_KEY);
  if (I18nManager.isRTL === isRtl) {
    if (lastReload) await writeJson(RELOAD_RECORD_KEY, null);
    return lastReload?.path ?? null;
  }
  if (lastReload?.direction === direction) {
    // The reload did not change the direction. The record stays, to prevent a reload loop.
    await writeJson(RELOAD_RECORD_KEY, { direction, path: null });
    return lastReload.path;
  }
  const isRecorded = await writeJson(RELOAD_RECORD_KEY, { direction, path: currentPath });
  if (isRecorded) await reloadAppAsync("The layout direction changed");
  return null;
}
