import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const PACKAGE_NAME = "com.google.android.datatransport.runtime";
const SERVICE_NAMES = [
  "backends.TransportBackendDiscovery",
  "scheduling.jobscheduling.JobInfoSchedulerService",
];
const RECEIVER_NAME = "scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver";

/**
 * ML Kit, which expo-camera scans with, reports usage to Google through the datatransport library.
 * That library finds its backend in the manifest, and drops each event when there is none.
 */
const disableScannerMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [...(application.service ?? []), ...SERVICE_NAMES.map(buildRemovalRule)];
    application.receiver = [...(application.receiver ?? []), buildRemovalRule(RECEIVER_NAME)];
    return modConfig;
  });

export default disableScannerMetrics;

function buildRemovalRule(className: string): { $: Record<"android:name" | "tools:node", string> } {
  return { $: { "android:name": `${PACKAGE_NAME}.${className}`, "tools:node": "remove" } };
}
