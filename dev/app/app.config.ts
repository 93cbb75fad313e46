import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Ridgeboard (Development)",
  slug: "ridgeboard",
  scheme: "ridgeboard",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
