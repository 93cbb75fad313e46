import { setUpTestServer } from "@ridgeboard/test/support/test-server";
import { expect, test } from "vitest";

const FINGERPRINT = Array(32).fill("A1").join(":");

const server = setUpTestServer({
  IOS_APP_ID: "ABCDE12345.com.example.roofing",
  ANDROID_PACKAGE_NAME: "com.example.roofing",
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});

test("the iOS association file sends job links to the app", async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);

  expect(response.headers.get("content-type")).toContain("application/json");
  expect((await response.json()).applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.com.example.roofing"],
      components: expect.arrayContaining([{ "/": "/jobs/*" }]),
    },
  ]);
});

test("the Android association file names the package and its certificate", async () => {
  const response = await fetch(`${server.url}/.well-known/assetlinks.json`);

  expect(await response.json()).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.example.roofing",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
