import { matchesRoute } from "./define-handler";

/** The connection between the app and the fake server, with the faults of a weak signal. */
export function createFakeNetwork(handleRequest) {
  const requests = [];
  let interceptors = [];
  let isOffline = false;

  function fetch(url, { method = "GET", headers, body, signal } = {}) {
    const request = {
      method,
      url: new URL(url),
      headers: new Headers(headers),
      ...(typeof body === "string" ? { body: JSON.parse(body) } : { formData: body }),
    };
    requests.push(request);
    return new Promise((resolve, reject) => {
      signal?.addEventListener("abort", () => reject(new Error("The request was aborted")));
      deliverRequest(request).then(resolve, reject);
    });
  }

  async function deliverRequest(request) {
    if (isOffline) throw new TypeError("Network request failed");
    const interceptor = interceptors.find(({ route }) => matchesRoute(route, request));
    interceptors = interceptors.filter((other) => other !== interceptor);
    return interceptor ? interceptor.respond(() => handleRequest(request)) : handleRequest(request);
  }

  /** `respond(forward)` answers the route's next request; `forward()` passes it to the server. */
  function interceptNextRequest(route, respond) {
    interceptors.push({ route, respond });
  }

  return {
    fetch,
    interceptNextRequest,
    setOffline(value) {
      isOffline = value;
    },
    /** Every request that the client attempted, as `{ method, url, headers, body }`. */
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
    /** The server handles the route's next request, but the client never gets the reply. */
    dropNextReply(route) {
      interceptNextRequest(route, async (forward) => {
        await forward();
        throw new TypeError("Network request failed");
      });
    },
    /** Delays the reply to the route's next request until the returned function is called. */
    holdNextReply(route) {
      let releaseReply;
      const released = new Promise((resolve) => (releaseReply = resolve));
      interceptNextRequest(route, async (forward) => {
        const response = await forward();
        await released;
        return response;
      });
      return releaseReply;
    },
  };
}
