import type { FastifyInstance } from "fastify";

import type { Settings } from "../settings";

/** The URLs that iOS opens in the app. Android takes its list from the app's manifest. */
const LINK_PATTERNS = ["/jobs/*", "/equipment/*", "/inventory/*", "/invite/*"];

/** Serves the files with which iOS and Android verify that the app may open PUBLIC_URL links. */
export function registerAppAssociation(app: FastifyInstance, settings: Settings): void {
  const { IOS_APP_ID, ANDROID_PACKAGE_NAME, ANDROID_CERT_FINGERPRINTS } = settings;
  if (IOS_APP_ID) {
    const components = LINK_PATTERNS.map((pattern) => ({ "/": pattern }));
    app.get("/.well-known/apple-app-site-association", () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
    }));
  }
  if (ANDROID_CERT_FINGERPRINTS) {
    app.get("/.well-known/assetlinks.json", () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
