import { createJpeg } from "../../support/document-fixtures";
import { getButton } from "./controls";
import { expect } from "./fixtures";
import { pickFiles } from "./pick-files";

export function getOutcome(page, itemTitle, outcome) {
  return page.getByRole("radiogroup", { name: itemTitle }).getByRole("radio", { name: outcome });
}

/** Resolves once the photo has uploaded. */
export async function addPhoto(page, scope, fileName) {
  await pickFiles(page, getButton(scope, "Choose photos"), { [fileName]: await createJpeg() });
  await expect(getButton(scope, fileName)).toBeVisible();
  await expect(scope.getByRole("group", { name: fileName })).toBeHidden();
}
