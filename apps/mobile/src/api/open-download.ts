import type { RouteDefinition, RouteInput } from "@ridgeboard/domain/api/route";
import { ApiError } from "@ridgeboard/domain/errors/api-error";

import type { ApiClient } from "./api-client";
import { NetworkError } from "./network-error";

/** Applies to each chunk, so a slow download continues for as long as it advances. */
const STALL_TIMEOUT_MS = 60_000;

export type FileRoute = RouteDefinition & { readonly responseContentType: string };

/** Resolves to the response body. Both the call and the stream fail with an ApiError or a NetworkError. */
export async function openDownload<Route extends FileRoute>(
  api: ApiClient,
  route: Route,
  input: RouteInput<Route>,
): Promise<ReadableStream<Uint8Array>> {
  const stallController = new AbortController();
  const { signal } = stallController;

  async function waitForData<Result>(pendingData: Promise<Result>): Promise<Result> {
    const stallTimer = setTimeout(() => stallController.abort(), STALL_TIMEOUT_MS);
    try {
      return await pendingData;
    } catch (error) {
      if (signal.aborted) throw new NetworkError("timeout", error);
      if (error instanceof ApiError || error instanceof NetworkError) throw error;
      throw new NetworkError("unreachable", error);
    } finally {
      clearTimeout(stallTimer);
    }
  }

  const response = await waitForData(api.fetchResponse(route, input, { signal }));
  if (response.body === null) throw new Error(`The response of ${route.path} has no body`);
  const reader = response.body.getReader();
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await waitForData(reader.read());
      if (done) controller.close();
      else controller.enqueue(value);
    },
    cancel: (reason) => reader.cancel(reason),
  });
}
