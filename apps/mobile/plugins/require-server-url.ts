import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from "expo/config-plugins";

/** Fails the prebuild. The web build shares the configuration, and needs no server address. */
const requireServerUrl: ConfigPlugin = (config) => {
  function assertServerUrl<ModConfig>(modConfig: ModConfig): ModConfig {
    if (/^https?:\/\/[^\s/]+/.test(config.extra?.serverUrl ?? "")) return modConfig;
    throw new Error("PUBLIC_URL must be the server's URL; set it in apps/mobile/.env");
  }

  return withAndroidManifest(withInfoPlist(config, assertServerUrl), assertServerUrl);
};

export default requireServerUrl;
