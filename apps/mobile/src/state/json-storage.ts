import AsyncStorage from "@react-native-async-storage/async-storage";

/** A missing, unreadable or corrupt entry reads as null, so it cannot block the app's start. */
export async function readJson<Value>(key: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as Value | null;
  } catch (error) {
    console.warn(`Failed to read storage key ${key}`, error);
    return null;
  }
}

/** Resolves to false when the write fails, as on a full disk. The app then runs from memory. */
export async function writeJson(key: string, value: unknown): Promise<boolean> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    return true;
  } catch (error) {
    console.warn(`Failed to write storage key ${key}`, error);
    return false;
  }
}

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
