const EVENTS_URL = "**/api/events";

/** Keeps the page's data stale, for a journey about a conflict. Call it before signing in. */
export function blockLiveUpdates(page) {
  return page.route(EVENTS_URL, (route) => route.fulfill({ status: 204 }));
}

/** Resolves once the page's next event stream is open. */
export function waitForEventStream(page) {
  return page.waitForResponse(EVENTS_URL);
}
