import type { ExpoConfig } from "expo/config";

import englishTexts from "./locales/en.json";

const isDevelopment = process.env.APP_VARIANT === "development";
const baseIdentifier = process.env.APP_IDENTIFIER ?? "com.ridgeboard.app";
const identifier = isDevelopment ? `${baseIdentifier}.development` : baseIdentifier;
const buildNumber = process.env.APP_BUILD_NUMBER ?? "1";
const serverUrl = process.env.PUBLIC_URL;

// Both systems verify links over HTTPS only. The server's association file has the paths for iOS.
const linkHosts = serverUrl?.startsWith("https:") ? [new URL(serverUrl).hostname] : [];
const LINK_PATH_PREFIXES = ["/jobs/", "/equipment/", "/inventory/", "/invite/"];

const config: ExpoConfig = {
  name: isDevelopment ? "Ridgeboard (Development)" : "Ridgeboard",
  slug: "ridgeboard",
  scheme: "ridgeboard",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./locales/en.json", ar: "./locales/ar.json" },
  ios: {
    bundleIdentifier: identifier,
    buildNumber,
    supportsTablet: true,
    infoPlist: englishTexts.ios,
    icon: {
      light: "./assets/icon.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: identifier,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#FFFFFF",
    },
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // Plugins edit the native files in reverse order, so these see the libraries' changes.
    "./plugins/disable-remote-push.ts",
    "./plugins/block-unused-permissions.ts",
    "./plugins/disable-scanner-metrics.ts",
    ["./plugins/require-server-url.ts", { allowsHttp: isDevelopment }],
    ["expo-router", { asyncRoutes: { web: "production" }, sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 144,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#131313" },
      },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    "expo-background-task",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#3C6EC8" }],
    // `supportsRTL` stays unset: on iOS it resets forceRTL to the device's language at each start.
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  // The server that a phone build talks to. The web build uses the origin that serves it.
  extra: { serverUrl },
};

export default config;
