import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
  withInfoPlist,
} from "expo/config-plugins";

/** Android 10. On older versions expo-image-picker needs the storage permission to take a photo. */
const MIN_SDK_VERSION = "29";

/** Gradle would merge these in from the libraries' manifests. */
const UNUSED_PERMISSIONS = [
  // Expo's project template, and the file, image and network modules
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.ACCESS_WIFI_STATE",
  // androidx.biometric, through expo-secure-store
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // Play Install Referrer, Firebase Messaging and ShortcutBadger, through expo-notifications
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const blockUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    setMinSdkVersion(removeBackgroundFetchMode(config)),
    UNUSED_PERMISSIONS,
  );

export default blockUnusedPermissions;

const setMinSdkVersion: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "android.minSdkVersion",
      MIN_SDK_VERSION,
    ),
  }));

/** expo-task-manager adds this iOS mode, but expo-background-task uses only "processing". */
const removeBackgroundFetchMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });
