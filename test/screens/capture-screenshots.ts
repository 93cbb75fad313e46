import { chromium } from "@playwright/test";
import { getChromiumLaunchOptions } from "@ridgeboard/dev/chromium";
import { startServerProcess } from "@ridgeboard/dev/server-process";

import { createTestEnvironment } from "../support/test-environment";
import { seedSampleData } from "./sample-data";
import { SCREEN_GROUPS } from "./screen-table";
import {
  createScreenVisitor,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
  setColorScheme,
} from "./screen-visitor";
import { STATE_GROUPS } from "./state-groups";

const OUTPUT_DIRECTORY = "screenshots";
const DEVICE_OPTIONS_BY_LOCALE = {
  en: { locale: "en-US", timezoneId: "America/Denver" },
  ar: { locale: "ar-SA", timezoneId: "Asia/Riyadh" },
};

/** The optional argument is a regular expression over `<screen>.<locale>`, such as "^job.*ar$". */
const nameFilter = new RegExp(process.argv[2] ?? "");

const server = await createTestEnvironment();
const serverProcess = await startServerProcess(server.settings);
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const sampleData = await seedSampleData(server);
  for (const locale of Object.keys(DEVICE_OPTIONS_BY_LOCALE)) {
    for (const group of [...SCREEN_GROUPS, ...STATE_GROUPS]) {
      await captureGroup(sampleData, group, locale);
    }
  }
} finally {
  await browser.close();
  await serverProcess.stop();
  await server.destroy();
}

async function captureGroup(sampleData, group, locale) {
  const screens = group.screens.filter(({ name }) => nameFilter.test(`${name}.${locale}`));
  if (screens.length === 0) return;
  const page = await browser.newPage(DEVICE_OPTIONS_BY_LOCALE[locale]);
  page.setDefaultTimeout(15_000);
  const visitor = await createScreenVisitor({ server, sampleData, page, group, locale });
  for (const screen of screens) {
    const baseName = `${OUTPUT_DIRECTORY}/${screen.name}.${locale}`;
    try {
      await visitor.openScreen(screen);
      await captureColorSchemes(page, `${baseName}.${PHONE_VIEWPORT.width}`);
      await visitor.setViewport(DESKTOP_VIEWPORT);
      await captureColorSchemes(page, `${baseName}.${DESKTOP_VIEWPORT.width}`);
      console.log(`Captured ${baseName}`);
    } catch (error) {
      console.error(`Failed to capture ${baseName}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  await page.close();
}

async function captureColorSchemes(page, baseName) {
  for (const colorScheme of ["light", "dark"]) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: `${baseName}.${colorScheme}.png` });
  }
}
