import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { computeHash, generateToken } from "@ridgeboard/server/platform/cryptography";

import { findFreePort } from "./find-free-port";

export const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
export const DATA_DIRECTORY = join(ROOT_DIRECTORY, ".data");

/** Each checkout has its own database, to match its own migrations and uploaded files. */
export const DATABASE_NAME = `ridgeboard_dev_${computeHash(ROOT_DIRECTORY).toString("hex", 0, 4)}`;

export async function createDevSettings(
  databaseUrl: string,
  smtpUrl: string,
  appPort: number,
): Promise<Record<string, string>> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Ridgeboard <no-reply@ridgeboard.test>",
    PUBLIC_URL: process.env.PUBLIC_URL || `http://localhost:${appPort}`,
    APP_SECRET: await loadAppSecret(),
    FILES_DIR: join(DATA_DIRECTORY, "files"),
    HOST: "127.0.0.1",
    PORT: String(await findFreePort(3000)),
    LOG_LEVEL: process.env.LOG_LEVEL || "warn",
  };
}

async function loadAppSecret(): Promise<string> {
  const secretPath = join(DATA_DIRECTORY, "app-secret");
  if (!existsSync(secretPath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(secretPath, generateToken(), { mode: 0o600 });
  }
  return readFile(secretPath, "utf8");
}
