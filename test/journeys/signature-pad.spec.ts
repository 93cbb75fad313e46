import { assignEquipment, createEquipment, listUsages } from "../support/equipment-fixtures";
import { expect, test } from "./support/fixtures";
import { drawSignature, expectStoredStroke, getSignaturePad } from "./support/signature-pad";

let worker, welder, checkoutPath;

test.beforeEach(async ({ company }) => {
  worker = await company.addMember("worker");
  welder = await createEquipment(company.admin);
  checkoutPath = `/equipment/${welder.id}/checkout`;
});

function clickSend(page) {
  return page.getByRole("button", { name: /Send request|إرسال الطلب/ }).click();
}

async function expectSignedRequest(page, company) {
  await expect(page).toHaveURL(`/equipment/${welder.id}`);
  const [usage] = await listUsages(company.admin, welder);
  await expectStoredStroke(company.admin, usage.checkoutSignatureId);
}

test("a cleared pad with a single tap is empty", async ({ page, signIn }) => {
  await signIn(worker, checkoutPath);
  await drawSignature(page);

  await page.getByRole("button", { name: "Clear" }).click();
  await getSignaturePad(page).click();
  await clickSend(page);

  await expect(page.getByText("Sign in the box first.")).toBeVisible();
});

test("a signature survives rotation and scrolling", async ({ page, signIn, company }) => {
  await signIn(worker, checkoutPath);
  await drawSignature(page);

  await page.setViewportSize({ width: 844, height: 390 });
  await getSignaturePad(page).scrollIntoViewIfNeeded();
  await page.getByRole("heading", { name: welder.name }).scrollIntoViewIfNeeded();
  await clickSend(page);

  await expectSignedRequest(page, company);
});

test("a signature drawn in dark mode and Arabic is dark on white, not mirrored", async ({
  page,
  signIn,
  company,
  server,
}) => {
  await server.database
    .updateTable("users")
    .set({ locale: "ar", theme: "dark" })
    .where("id", "=", worker.id)
    .execute();
  await signIn(worker, checkoutPath);
  await expect(page.getByRole("img", { name: "لوحة التوقيع" })).toBeVisible();

  await drawSignature(page);
  await clickSend(page);

  await expectSignedRequest(page, company);
});

test("a past date gets its own message and keeps the signature", async ({
  page,
  signIn,
  company,
}) => {
  await signIn(worker, checkoutPath);
  await drawSignature(page);
  await page.getByLabel("Expected return date").fill("2020-01-01");

  await clickSend(page);
  await expect(page.getByText("Choose today or a later date.")).toBeVisible();
  await page.getByLabel("Expected return date").fill("2090-01-01");
  await clickSend(page);

  await expectSignedRequest(page, company);
});

test("a tool that was assigned meanwhile gets its own message and keeps the signature", async ({
  page,
  signIn,
  company,
}) => {
  await signIn(worker, checkoutPath);
  await drawSignature(page);
  await assignEquipment(company.admin, company.admin, welder);

  await clickSend(page);

  await expect(page.getByText("This tool is no longer available.")).toBeVisible();
  await expect(getSignaturePad(page).locator("path")).toBeVisible();
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 560 } });

  test("signing does not scroll the form", async ({ page, signIn }) => {
    await signIn(worker, checkoutPath);
    const pad = getSignaturePad(page);
    await pad.evaluate((element) => element.scrollIntoView());
    const padBox = await pad.boundingBox();
    const session = await page.context().newCDPSession(page);

    await session.send("Input.synthesizeScrollGesture", {
      x: padBox.x + 50,
      y: padBox.y + 20,
      yDistance: 100,
      gestureSourceType: "touch",
    });

    await expect(pad.locator("path")).toHaveAttribute("d", /Q.+Q/);
    expect(await pad.boundingBox()).toEqual(padBox);
  });
});
