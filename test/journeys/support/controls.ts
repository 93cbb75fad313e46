import { expect } from "./fixtures";

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function fillField(scope, name, text) {
  return scope.getByRole("textbox", { name }).fill(text);
}

/** Presses `buttonName` in the open dialog, and waits for the dialog to close. */
export async function confirmDialog(page, buttonName) {
  await getButton(page.getByRole("dialog"), buttonName).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
