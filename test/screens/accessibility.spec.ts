import { expect, test as journeyTest } from "../journeys/support/fixtures";
import {
  findAxeViolations,
  findOverflowingTexts,
  findSmallTargets,
  findTruncatedTexts,
} from "./page-checks";
import { seedSampleData } from "./sample-data";
import { SCREEN_GROUPS } from "./screen-table";
import { createScreenVisitor, DESKTOP_VIEWPORT, setColorScheme } from "./screen-visitor";

/** These are also checked with 200% text and in the desktop layout. */
const MAIN_SCREEN_NAMES = [
  "sign-in",
  "dashboard-worker",
  "dashboard-admin",
  "jobs",
  "job-materials",
  "job-pull",
  "qc-review",
  "inventory",
  "equipment",
  "reports",
];

const test = journeyTest.extend({
  sampleData: [
    async ({ server }, provide) => provide(await seedSampleData(server)),
    { scope: "worker", timeout: 120_000 },
  ],
});

// One worker runs the whole file, so that the sample company is seeded once.
test.describe.configure({ mode: "default", timeout: 300_000 });

for (const group of SCREEN_GROUPS) {
  test(`every screen is accessible: ${group.name}`, async ({ server, sampleData, page }) => {
    const visitor = await createScreenVisitor({ server, sampleData, page, group, locale: "en" });

    for (const screen of group.screens) {
      await test.step(screen.name, async () => {
        await visitor.openScreen(screen);
        await expectAccessiblePage(page);
        if (!MAIN_SCREEN_NAMES.includes(screen.name)) return;
        await expectLargeTextToFit(page, visitor);
        await visitor.setViewport(DESKTOP_VIEWPORT);
        await expectAccessiblePage(page);
      });
    }
  });
}

async function expectAccessiblePage(page) {
  await expect.soft(page).toHaveTitle(/.+Ridgeboard$/);
  expect.soft(await findSmallTargets(page), "targets under 48 points").toEqual([]);
  expect.soft(await findAxeViolations(page), "axe, light theme").toEqual([]);
  await setColorScheme(page, "dark");
  // The themes differ only in their colors.
  expect.soft(await findAxeViolations(page, ["color-contrast"]), "axe, dark theme").toEqual([]);
  await setColorScheme(page, "light");
}

async function expectLargeTextToFit(page, visitor) {
  await visitor.setRootFontSize("200%");
  expect.soft(await findOverflowingTexts(page), "text outside the window at 200%").toEqual([]);
  expect.soft(await findTruncatedTexts(page), "truncated text at 200%").toEqual([]);
  await visitor.setRootFontSize("");
}
