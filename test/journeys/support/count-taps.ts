/** Resolves with the number of taps that reach the page while `performTask` runs. */
export async function countTaps(page, performTask) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => (window.tapCount += 1), { capture: true });
  });
  await performTask();
  return page.evaluate(() => window.tapCount);
}
