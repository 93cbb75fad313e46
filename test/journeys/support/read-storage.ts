/** The page's localStorage and sessionStorage, as one JSON string. */
export function readStorage(page) {
  return page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
}
