import Constants from "expo-constants";

export function getServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== "string") throw new Error("PUBLIC_URL was not set at build time");
  return new URL(serverUrl).origin;
}
