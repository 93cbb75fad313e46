import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const SERVER_ENTRY_PATH = fileURLToPath(new URL("../apps/server/dist/main.js", import.meta.url));
const STARTUP_TIMEOUT_MS = 60_000;

export interface ServerProcess {
  readonly url: string;
  readonly childProcess: ChildProcess;
  readonly stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts the server, by default the output of `npm run build`, and waits until it is healthy. */
export async function startServerProcess(
  settings: Readonly<Record<string, string>>,
  nodeArguments: readonly string[] = [SERVER_ENTRY_PATH],
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${settings.PORT}`;
  const childProcess = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...settings },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exit = once(childProcess, "exit");

  async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    childProcess.kill(signal);
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (childProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/api/health`).catch(() => null);
    if (response?.ok) return { url, childProcess, stop };
    await setTimeout(50);
  }
  await stop("SIGKILL");
  throw new Error(`"node ${nodeArguments.join(" ")}" did not become healthy at ${url}`);
}
