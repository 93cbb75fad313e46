import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from "expo/config-plugins";

interface ServerUrlOptions {
  /** Only debug builds can use HTTP: Android blocks it in a release, which then stays offline. */
  readonly allowsHttp: boolean;
}

/** Fails the prebuild. The web build shares the configuration, and needs no server address. */
const requireServerUrl: ConfigPlugin<ServerUrlOptions> = (config, { allowsHttp }) => {
  const urlPattern = allowsHttp ? /^https?:\/\/[^\s/]+/ : /^https:\/\/[^\s/]+/;

  function assertServerUrl<ModConfig>(modConfig: ModConfig): ModConfig {
    if (urlPattern.test(config.extra?.serverUrl ?? "")) return modConfig;
    throw new Error("PUBLIC_URL must be the server's HTTPS URL; set it in apps/mobile/.env");
  }

  return withAndroidManifest(withInfoPlist(config, assertServerUrl), assertServerUrl);
};

export default requireServerUrl;
