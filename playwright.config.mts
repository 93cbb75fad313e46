import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "@ridgeboard/dev/chromium";

/** Each worker has its own server, and all share PostgreSQL's default max_connections of 100. */
const MAX_WORKER_COUNT = 6;

export default defineConfig({
  projects: [
    { name: "screens", testDir: "test/screens" },
    { name: "journeys", testDir: "test/journeys" },
  ],
  testMatch: "**/*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
