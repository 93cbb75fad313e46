import { afterAll, beforeAll, describe, expect, test } from "vitest";

import {
  generateNativeProject,
  listLibraryPermissions,
  readEmbeddedConfig,
} from "./native-project";

const HOST = "jobs.roofing.test";
const IDENTIFIER = "test.roofing.jobs";
const USAGE_KEYS = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];

let project;

beforeAll(async () => {
  project = await generateNativeProject({
    PUBLIC_URL: `https://${HOST}`,
    APP_IDENTIFIER: IDENTIFIER,
    APP_BUILD_NUMBER: "42",
  });
});

afterAll(() => project?.remove());

test("the server address comes from the environment", async () => {
  const { extra } = await readEmbeddedConfig({ PUBLIC_URL: `https://${HOST}` });

  expect(extra.serverUrl).toBe(`https://${HOST}`);
});

test.each(["", `http://${HOST}`])('a prebuild with the server address "%s" fails', async (url) => {
  await expect(generateNativeProject({ PUBLIC_URL: url })).rejects.toThrow("PUBLIC_URL must be");
});

describe("iOS", () => {
  const readInfoPlist = () => project.readPlist("ios/Ridgeboard/Info.plist");

  test("the identifier and build number come from the environment", async () => {
    expect(await project.readText("ios/Ridgeboard.xcodeproj/project.pbxproj")).toMatch(
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${IDENTIFIER}"?;`),
    );
    expect(await readInfoPlist()).toMatchObject({ CFBundleVersion: "42" });
  });

  test("declares only the camera and photo permissions", async () => {
    const keys = Object.keys(await readInfoPlist());

    expect(keys.filter((key) => key.endsWith("UsageDescription")).sort()).toEqual(USAGE_KEYS);
  });

  test.each([
    ["en", "Latin"],
    ["ar", "Arabic"],
  ])("has each permission text in %s", async (locale, script) => {
    const strings = await project.readText(
      `ios/Ridgeboard/Supporting/${locale}.lproj/InfoPlist.strings`,
    );

    for (const key of USAGE_KEYS) {
      expect(strings).toMatch(new RegExp(`${key}"? = "\\p{Script=${script}}`, "u"));
    }
  });

  test("the only entitlement is for links to the server", async () => {
    expect(await project.readPlist("ios/Ridgeboard/Ridgeboard.entitlements")).toEqual({
      "com.apple.developer.associated-domains": [`applinks:${HOST}`],
    });
  });

  test("the only background mode is the notification check", async () => {
    expect(await readInfoPlist()).toMatchObject({
      UIBackgroundModes: ["processing"],
      BGTaskSchedulerPermittedIdentifiers: ["com.expo.modules.backgroundtask.processing"],
    });
  });

  test("refuses plain HTTP", async () => {
    expect((await readInfoPlist()).NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test("has light, dark and tinted icons", async () => {
    const { images } = JSON.parse(
      await project.readText("ios/Ridgeboard/Images.xcassets/AppIcon.appiconset/Contents.json"),
    );

    expect(images.map(({ appearances }) => appearances?.[0].value ?? "light")).toEqual([
      "light",
      "dark",
      "tinted",
    ]);
  });

  test("the splash screen shows the logo", async () => {
    expect(await project.readText("ios/Ridgeboard/SplashScreen.storyboard")).toContain(
      'image="SplashScreenLogo"',
    );
  });
});

describe("Android", () => {
  const getName = (element) => element.$["android:name"];
  const readApplication = async () => (await project.readManifest()).application[0];

  test("the identifier and build number come from the environment", async () => {
    const buildScript = await project.readText("android/app/build.gradle");

    expect(buildScript).toContain(`applicationId '${IDENTIFIER}'`);
    expect(buildScript).toContain("versionCode 42");
  });

  test("only the permissions in use remain after merging the packages' manifests", async () => {
    const appPermissions = (await project.readManifest())["uses-permission"];
    const blockedNames = appPermissions
      .filter((permission) => permission.$["tools:node"] === "remove")
      .map(getName);
    const declaredNames = new Set(
      [...appPermissions, ...(await listLibraryPermissions())].map(getName),
    );

    expect([...declaredNames].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  test("requires a version that takes photos without the storage permission", async () => {
    expect(await project.readText("android/gradle.properties")).toContain(
      "android.minSdkVersion=29",
    );
  });

  test("backup is off", async () => {
    expect((await readApplication()).$["android:allowBackup"]).toBe("false");
  });

  test("Firebase Messaging does not initialize itself", async () => {
    expect((await readApplication())["meta-data"]).toContainEqual({
      $: { "android:name": "firebase_messaging_auto_init_enabled", "android:value": "false" },
    });
  });

  test("removes the backend that ML Kit sends its metrics through", async () => {
    expect((await readApplication()).service).toContainEqual({
      $: {
        "android:name":
          "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
        "tools:node": "remove",
      },
    });
  });

  test("opens verified links to jobs, labels and invitations", async () => {
    const [activity] = (await readApplication()).activity;
    const { data } = activity["intent-filter"].find((filter) => filter.$?.["android:autoVerify"]);

    expect(
      data.map(
        ({ $ }) => `${$["android:scheme"]}://${$["android:host"]}${$["android:pathPrefix"]}`,
      ),
    ).toEqual(
      ["jobs", "equipment", "inventory", "invite"].map((segment) => `https://${HOST}/${segment}/`),
    );
  });

  test("has an adaptive icon with a monochrome layer", async () => {
    expect(
      await project.readText("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml"),
    ).toContain("<monochrome");
  });

  test("the splash screen shows the logo", async () => {
    expect(await project.readText("android/app/src/main/res/values/styles.xml")).toContain(
      "@drawable/splashscreen_logo",
    );
  });
});
