import { getStock } from "../support/inventory-fixtures";
import { createStockedJob, listMovements, pullMaterial } from "../support/movement-fixtures";
import { getButton } from "./support/controls";
import { countTaps } from "./support/count-taps";
import { expect, test } from "./support/fixtures";
import { enterPull, expectJobCost, getLine } from "./support/job-materials";

const MEMBRANE = { name: "TPO membrane", unit: "m²", unitPrice: "12.50" };
const MOVEMENTS_URL = "**/api/jobs/*/movements";

test("Acceptance check 2: Pull reduces stock and sets cost", async ({ page, company, signIn }) => {
  const { worker, job, material } = await createStockedJob(company, "100", MEMBRANE);
  await signIn(worker, `/jobs/${job.id}`);

  await enterPull(page, material.name, "40");
  await expect(page.getByRole("dialog")).toContainText("$500.00");
  await getButton(page, "Pull").click();

  await expectJobCost(page, "$500.00");
  expect(await getStock(worker, material)).toBe("60");
  await getButton(page, "Movement log").click();
  const logEntry = getLine(page, material.name);
  await expect(logEntry).toContainText("40 m² at $12.50");
  await expect(logEntry).toContainText(new RegExp(`${worker.displayName} · .*\\d:\\d\\d`));
});

test("Acceptance check 3: Return restores stock and cost", async ({ page, company, signIn }) => {
  const target = await createStockedJob(company, "100", MEMBRANE);
  const { worker, job, material } = target;
  await pullMaterial(worker, target, "40");
  await signIn(worker, `/jobs/${job.id}`);
  await expectJobCost(page, "$500.00");

  await getButton(getLine(page, material.name), "Return").click();

  await expectJobCost(page, "$0.00");
  expect(await getStock(worker, material)).toBe("100");
});

test("Acceptance check 4: Over-pull refused", async ({ page, company, signIn }) => {
  const { worker, job, material } = await createStockedJob(company, "10");
  await signIn(worker, `/jobs/${job.id}`);

  await enterPull(page, material.name, "11");
  await getButton(page, "Pull").click();

  await expect(page.getByText("Not enough stock")).toBeVisible();
  expect(await getStock(worker, material)).toBe("10");
  expect(await listMovements(worker, job)).toEqual([]);
});

test("ten taps on Pull on a stalled connection give one movement", async ({
  page,
  company,
  signIn,
}) => {
  const { worker, job, material } = await createStockedJob(company, "1", MEMBRANE);
  const stalledRoutes = [];
  await page.route(MOVEMENTS_URL, (route) => void stalledRoutes.push(route));
  await signIn(worker, `/jobs/${job.id}`);
  await enterPull(page, material.name, "1");

  await getButton(page, "Pull").click({ clickCount: 10 });
  await expect.poll(() => stalledRoutes.length).toBeGreaterThan(0);
  await Promise.all(stalledRoutes.map((route) => route.continue()));

  await expectJobCost(page, "$12.50");
  expect(stalledRoutes).toHaveLength(1);
  expect(await getStock(worker, material)).toBe("0");
});

test("Retry after a dropped reply gives one movement", async ({ page, company, signIn }) => {
  const { worker, job, material } = await createStockedJob(company, "100", MEMBRANE);
  await page.route(MOVEMENTS_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await signIn(worker, `/jobs/${job.id}`);
  await enterPull(page, material.name, "40");

  await getButton(page, "Pull").click();
  await getButton(page.getByRole("dialog"), "Retry").click();

  await expect(page.getByText("Pulled 40 m² of TPO membrane")).toBeVisible();
  expect(await getStock(worker, material)).toBe("60");
});

test("Return part returns the typed quantity", async ({ page, company, signIn }) => {
  const target = await createStockedJob(company, "100", MEMBRANE);
  await pullMaterial(target.worker, target, "60");
  await signIn(target.worker, `/jobs/${target.job.id}`);

  await getButton(page, "Return part").click();
  await page.getByRole("textbox", { name: "Quantity" }).fill("7,5");
  await getButton(page.getByRole("dialog"), "Return").click();

  await expect(getLine(page, MEMBRANE.name)).toContainText("52.5 m²");
  await expectJobCost(page, "$656.25");
});

test("a pull takes four taps from the dashboard", async ({ page, company, signIn }) => {
  const { worker, material } = await createStockedJob(company, "100", MEMBRANE);
  await signIn(worker, "/dashboard");

  const tapCount = await countTaps(page, async () => {
    await getButton(page, "Open").click();
    await enterPull(page, material.name, "4");
    await getButton(page, "Pull").click();
    await expectJobCost(page, "$50.00");
  });

  expect(tapCount).toBe(4);
});

test("a return takes two taps from the dashboard", async ({ page, company, signIn }) => {
  const target = await createStockedJob(company);
  await pullMaterial(target.worker, target, "4");
  await signIn(target.worker, "/dashboard");

  const tapCount = await countTaps(page, async () => {
    await getButton(page, "Open").click();
    await getButton(page, "Return").click();
    await expectJobCost(page, "$0.00");
  });

  expect(tapCount).toBe(2);
});
