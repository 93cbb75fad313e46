import { exec } from "node:child_process";
import { promisify } from "node:util";

import { ROOT_DIRECTORY } from "@ridgeboard/dev/dev-settings";

export async function runCheckCommand(settings) {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...settings } };
  const result = await promisify(exec)("npm run --silent check", options).catch((error) => error);
  return {
    exitCode: result.code ?? 0,
    lines: `${result.stdout}${result.stderr}`.trim().split("\n"),
  };
}
