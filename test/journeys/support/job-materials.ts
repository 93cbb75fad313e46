import { getButton } from "./controls";
import { expect } from "./fixtures";

export function getLine(scope, materialName) {
  return scope.getByRole("group", { name: materialName, exact: true });
}

export function expectJobCost(page, cost) {
  return expect(page.getByRole("group", { name: "Cost", exact: true })).toContainText(cost);
}

/** Takes two taps from the job's screen, and leaves the Pull button still to be pressed. */
export async function enterPull(page, materialName, quantity) {
  await getButton(page, "Pull material").click();
  await getLine(page.getByRole("dialog"), materialName).getByRole("button").click();
  await page.getByRole("textbox", { name: "Quantity" }).fill(quantity);
}
