import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from "expo/config-plugins";

const FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
];

/** expo-notifications configures APNs and FCM, but the app displays only local notifications. */
const disableRemotePush: ConfigPlugin = (config) => disableFirebase(removeApnsEntitlement(config));

export default disableRemotePush;

const removeApnsEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

const disableFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, "false");
    }
    return modConfig;
  });
