import { getButton } from "./controls";
import { expect } from "./fixtures";

/** The title and status of the job on screen. Screens lower in the stack stay in the DOM. */
export function getJobHeading(page) {
  return page.getByTestId("job-heading").filter({ visible: true });
}

export async function fillDetails(page) {
  await page.getByRole("textbox", { name: "Title" }).fill("Library reroof");
  await page.getByRole("textbox", { name: "Site address" }).fill("2 Civic Square");
  await page.getByRole("textbox", { name: "Customer name" }).fill("City of Alder");
  await page.getByLabel("Planned start").fill("2099-03-01");
}

export async function goToNextStep(page, expectedStep) {
  await getButton(page, "Next").click();
  await expect(page.getByRole("list", { name: "Steps" }).locator("[aria-current]")).toContainText(
    expectedStep,
  );
}
