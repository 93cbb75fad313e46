import AsyncStorage from "@react-native-async-storage/async-storage";
import { notificationRoutes } from "@ridgeboard/domain/notifications/notification-routes";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import type { PushHost } from "./push-host";

const STORAGE_KEY = "ridgeboard.device-token";

/** The token is a random id of this installation, not a vendor's. A browser has none. */
export async function registerDevice(api: PushHost["api"]): Promise<void> {
  const platform = Platform.OS;
  if (platform !== "ios" && platform !== "android") return;
  const token = (await AsyncStorage.getItem(STORAGE_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, token);
  await api.send(notificationRoutes.registerDevice, { body: { token, platform } });
}
