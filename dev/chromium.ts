import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

/** In order of preference. The headless shell has no browser UI, so it uses the least CPU. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe",
];

const DISABLED_FEATURES = [
  // Full Chromium otherwise renders its address bar's popups for every browser context.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

const LAUNCH_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  `--disable-features=${DISABLED_FEATURES.join(",")}`,
  // Keeps Chromium's background services from reaching any other host.
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
  "--no-proxy-server",
];

interface ChromiumLaunchOptions {
  readonly executablePath: string;
  readonly args: string[];
}

/** Playwright drives the system's Chromium: the one at CHROMIUM_PATH, or else the one on PATH. */
export function getChromiumLaunchOptions(): ChromiumLaunchOptions {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (!executablePath) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its path.");
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
