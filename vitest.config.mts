import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "{apps/server,packages/domain,packages/locales,dev}/**/__tests__/**/*.test.ts",
      "test/{access,contract,faults,lint,operations,release}/**/*.test.ts",
    ],
    exclude: ["**/node_modules/**", "dev/app/**"],
    globalSetup: ["test/support/create-template-database.ts"],
    setupFiles: ["test/support/configure-property-tests.ts"],
    // Each file has its own server and database, so files can share the loaded modules.
    isolate: false,
    // On two cores, a third worker runs while another waits for PostgreSQL. More workers or more
    // concurrent tests could exceed its default max_connections of 100.
    maxWorkers: 3,
    maxConcurrency: 2,
    env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: "true" },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
