import { fileURLToPath } from "node:url";

// src/ and dist/ are siblings, so these paths hold for both the source and the build.
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
export const WORKER_ENTRY_PATH = fileURLToPath(new URL("./worker.js", import.meta.url));
