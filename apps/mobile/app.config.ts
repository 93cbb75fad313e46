import type { ExpoConfig } from "expo/config";

const isDevelopment = process.env.APP_VARIANT === "development";
const baseIdentifier = process.env.APP_IDENTIFIER ?? "com.ridgeboard.app";
const identifier = isDevelopment ? `${baseIdentifier}.development` : baseIdentifier;
const buildNumber = process.env.APP_BUILD_NUMBER ?? "1";

const config: ExpoConfig = {
  name: isDevelopment ? "Ridgeboard (Development)" : "Ridgeboard",
  slug: "ridgeboard",
  scheme: "ridgeboard",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: identifier, buildNumber, supportsTablet: true },
  android: { package: identifier, versionCode: Number(buildNumber), allowBackup: false },
  web: { output: "single" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: "production" }, sitemap: false }],
    "expo-secure-store",
    // `supportsRTL` stays unset: on iOS it resets forceRTL to the device's language at each start.
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  // The server that a phone build talks to. The web build uses the origin that serves it.
  extra: { serverUrl: process.env.PUBLIC_URL },
};

export default config;
