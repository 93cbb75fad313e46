import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const require = createRequire(import.meta.url);
const plist = require("@expo/plist").default;
const { AndroidConfig } = require("expo/config-plugins");

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
const PREBUILD_INPUTS = ["package.json", "app.config.ts", "assets", "locales", "plugins"];

/** Runs `expo prebuild` on a temporary copy of the app, with `environment` as its settings. */
export async function generateNativeProject(environment) {
  const directory = await mkdtemp(path.join(tmpdir(), "ridgeboard-prebuild-"));
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  const readText = (relativePath) => readFile(resolvePath(relativePath), "utf8");
  const remove = () => rm(directory, { recursive: true });

  try {
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(APP_DIRECTORY, name), resolvePath(name), { recursive: true });
    }
    await symlink(path.join(ROOT_DIRECTORY, "node_modules"), resolvePath("node_modules"));
    await runScript("expo/bin/cli", ["prebuild", "--no-install"], directory, environment);
  } catch (error) {
    await remove();
    throw error;
  }

  return {
    readText,
    readPlist: async (relativePath) => plist.parse(await readText(relativePath)),
    readManifest: () => readManifest(resolvePath("android/app/src/main/AndroidManifest.xml")),
    remove,
  };
}

/** The app config that a build embeds, as expo-constants returns it. */
export async function readEmbeddedConfig(environment) {
  const scriptArguments = ["config", "--type", "public", "--json"];
  const { stdout } = await runScript("expo/bin/cli", scriptArguments, APP_DIRECTORY, environment);
  return JSON.parse(stdout);
}

/** The permissions in the manifests of the autolinked packages, which Gradle merges into the app's. */
export async function listLibraryPermissions() {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking("resolve"),
    runAutolinking("react-native-config"),
  ]);
  const manifestPaths = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"));
  const manifests = await Promise.all(manifestPaths.filter(existsSync).map(readManifest));
  return manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
}

async function readManifest(manifestPath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function runAutolinking(command) {
  const scriptArguments = [command, "--platform", "android", "--json"];
  return JSON.parse(
    (await runScript("expo/bin/autolinking", scriptArguments, APP_DIRECTORY)).stdout,
  );
}

function runScript(script, scriptArguments, cwd, environment = {}) {
  const { PATH, HOME } = process.env;
  return promisify(execFile)(process.execPath, [require.resolve(script), ...scriptArguments], {
    cwd,
    env: { PATH, HOME, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
  });
}
