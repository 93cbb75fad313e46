import { fileURLToPath } from "node:url";

// src/ and dist/ are siblings, so these paths hold for both the source and the build.
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
export const WORKER_ENTRY_PATH = fileURLToPath(new URL("./worker.js", import.meta.url));

/** The arguments with which `node` runs the image converter, from the source or from the build. */
export const IMAGE_CONVERTER_ARGUMENTS = import.meta.url.endsWith(".ts")
  ? ["--import", "tsx", fileURLToPath(new URL("image-converter.ts", import.meta.url))]
  : [fileURLToPath(new URL("image-converter.js", import.meta.url))];
