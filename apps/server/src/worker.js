// The worker entry point when the server runs from source; the build compiles worker-tasks.ts to
// dist/worker.js instead. A thread does not inherit the main thread's TypeScript loader.
import { register } from "tsx/esm/api";

register();
export const { runWorkerTask } = await import("./worker-tasks.ts");
