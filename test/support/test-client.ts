import { fetchRoute, sendRequest } from "@ridgeboard/domain/api/send-request";

/**
 * `call(route, input, options)` resolves with the JSON response or rejects with an ApiError.
 * `fetch(route, input, options)` resolves with the raw Response.
 */
export function createTestClient(server, credentials = {}) {
  const defaultOptions = { serverUrl: server.url, fetch: server.fetch ?? fetch, ...credentials };
  return {
    call: (route, input = {}, options = {}) =>
      sendRequest(route, input, { ...defaultOptions, ...options }),
    fetch: (route, input = {}, options = {}) =>
      fetchRoute(route, input, { ...defaultOptions, ...options }),
  };
}
