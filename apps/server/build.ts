import { rm } from "node:fs/promises";

import { build } from "esbuild";

import packageJson from "./package.json" with { type: "json" };

const OUTPUT_DIRECTORY = "dist";

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [
    "src/main.ts",
    "src/check.ts",
    "src/image-converter.ts",
    { in: "src/worker-tasks.ts", out: "worker" },
  ],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are bundled; the rest stay in node_modules.
  external: Object.keys(packageJson.dependencies).filter(
    (packageName) => !packageName.startsWith("@ridgeboard/"),
  ),
});
