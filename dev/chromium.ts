import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

interface ChromiumLaunchOptions {
  readonly executablePath: string;
  readonly args: string[];
}

/** Playwright drives the system's Chromium: the one at CHROMIUM_PATH, or else the one on PATH. */
export function getChromiumLaunchOptions(): ChromiumLaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find((path) => existsSync(path));
  if (!executablePath) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its path.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
