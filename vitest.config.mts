import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "{apps/server,packages/domain,packages/locales,dev}/**/__tests__/**/*.test.ts",
      "test/{access,contract,faults,lint,operations,release}/**/*.test.ts",
    ],
    exclude: ["**/node_modules/**", "dev/app/**"],
    setupFiles: ["test/support/configure-property-tests.ts"],
    // Each file has its own server and database, so files can share the loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
