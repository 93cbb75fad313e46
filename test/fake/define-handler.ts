/**
 * `handle` receives `{ database, actor, params, query, body, formData }`, after the route's access
 * rule and schemas have passed. `actor` has `userId`, `sessionId` and `displayName`, and on a
 * company route also `companyId`, `currency`, `timeZone` and `role`. It returns the response body
 * or a Response, or throws an ApiError. There is no rollback, so it must check before it changes.
 */
export function defineHandler(route, handle) {
  return { route, handle };
}

export function matchesRoute(route, { method, url }) {
  return route.method === method && buildPathPattern(route).test(url.pathname);
}

export function getPathParams(route, url) {
  const entries = Object.entries(buildPathPattern(route).exec(url.pathname).groups ?? {});
  return Object.fromEntries(entries.map(([name, value]) => [name, decodeURIComponent(value)]));
}

function buildPathPattern({ path }) {
  return new RegExp(`^/api${path.replaceAll(".", "\\.").replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
}
