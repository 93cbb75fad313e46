import { execFile } from "node:child_process";
import { cp, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { gunzipSync, gzipSync } from "node:zlib";

import { computeHash } from "@ridgeboard/server/platform/cryptography";
import { MIGRATIONS } from "@ridgeboard/server/platform/database/migrations/index";
import pg from "pg";

import { readCompanySummary } from "./read-company-summary";

/** Holds a directory per released version. */
export const STORED_DATABASES_DIRECTORY = fileURLToPath(
  new URL("stored-databases", import.meta.url),
);

const DUMP_FILE_NAME = "database.sql.gz";
const MANIFEST_FILE_NAME = "manifest.json.gz";
const DUMP_OPTIONS = [
  "--no-owner",
  "--no-privileges",
  "--no-comments",
  "--no-tablespaces",
  "--rows-per-insert=100",
];
/** psql's meta-commands, and a parameter that PostgreSQL has only from version 17. */
const NON_PORTABLE_LINE = /^(\\(un)?restrict |SET transaction_timeout ).*\n/gm;

export async function storeDatabase(server, version) {
  const directory = join(STORED_DATABASES_DIRECTORY, version);
  const manifest = {
    migrationHashes: computeMigrationHashes(),
    summary: await readCompanySummary(server),
  };
  const { stdout: dump } = await promisify(execFile)(
    "pg_dump",
    [...DUMP_OPTIONS, server.settings.DATABASE_URL],
    { maxBuffer: Infinity },
  );
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, DUMP_FILE_NAME), gzipSync(dump.replace(NON_PORTABLE_LINE, "")));
  await writeFile(join(directory, MANIFEST_FILE_NAME), gzipSync(JSON.stringify(manifest)));
  await cp(server.settings.FILES_DIR, join(directory, "files"), { recursive: true });
  return directory;
}

export async function restoreDatabase({ settings }, version) {
  // The dump clears search_path, so it must not run on a pooled connection.
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await client.query(await readStoredFile(version, DUMP_FILE_NAME)).finally(() => client.end());
  await cp(join(STORED_DATABASES_DIRECTORY, version, "files"), settings.FILES_DIR, {
    recursive: true,
  });
}

export async function readManifest(version) {
  return JSON.parse(await readStoredFile(version, MANIFEST_FILE_NAME));
}

export function computeMigrationHashes() {
  return Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, text]) => [name, computeHash(text).toString("hex")]),
  );
}

async function readStoredFile(version, fileName) {
  return gunzipSync(await readFile(join(STORED_DATABASES_DIRECTORY, version, fileName))).toString();
}
