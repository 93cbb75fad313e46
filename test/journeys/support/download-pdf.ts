import { readFile } from "node:fs/promises";

/** Presses Create PDF in the open dialog, and resolves with the downloaded file. */
export async function downloadPdf(page) {
  const pendingDownload = page.waitForEvent("download");
  await page.getByRole("button", { name: "Create PDF" }).click();
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
