/** Raises the event of a user returning to the app, on which the app refetches its data. */
export function moveAppToForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
