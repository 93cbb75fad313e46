import { test as baseTest, expect } from "@playwright/test";
import { startServerProcess } from "@ridgeboard/dev/server-process";

import { createTestCompany } from "../../support/test-company";
import { createTestEnvironment } from "../../support/test-environment";
import { watchPolicyViolations } from "./policy-violations";
import { signInPage } from "./sign-in-page";

export { expect };

/** Journeys run against the release build: one server per worker, one company per test. */
export const test = baseTest.extend({
  server: [
    // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const environment = await createTestEnvironment();
      const serverProcess = await startServerProcess(environment.settings);
      await provide(environment);
      await serverProcess.stop();
      await environment.destroy();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  company: async ({ server }, provide) => provide(await createTestCompany(server)),

  /** Fails the test on any content security policy violation or request to another origin. */
  context: async ({ context, server }, provide) => {
    const violations = await watchPolicyViolations(context, server.url);
    await provide(context);
    expect(violations).toEqual([]);
  },

  /** Fails the test on any uncaught error in the page. */
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  /** Another device, with its own cookies and storage. */
  secondPage: async ({ browser, server }, provide) => {
    const secondPage = await browser.newPage();
    const violations = await watchPolicyViolations(secondPage.context(), server.url);
    await provide(secondPage);
    await secondPage.close();
    expect(violations).toEqual([]);
  },

  /** `signIn(member, path)` skips the sign-in screens. `targetPage` may be a second browser's. */
  signIn: ({ server, page }, provide) =>
    provide((member, path = "/", targetPage = page) =>
      signInPage(server, targetPage, member, path),
    ),
});
