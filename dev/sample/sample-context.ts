import type { RouteDefinition, RouteInput, RouteOutput } from "@ridgeboard/domain/api/route";
import { type RequestCredentials, sendRequest } from "@ridgeboard/domain/api/send-request";

export interface SampleServer {
  readonly serverUrl: string;
  /** Only for moving dates into the past, which the API does not allow. */
  readonly databaseUrl: string;
  readonly waitForMessage: (address: string) => Promise<{ readonly text: string }>;
}

export type CallRoute = <Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  formData?: FormData,
) => Promise<RouteOutput<Route>>;

export interface SampleMember {
  readonly id: string;
  readonly displayName: string;
  readonly call: CallRoute;
}

export interface SampleTeam {
  readonly timeZone: string;
  readonly admin: SampleMember;
  readonly manager: SampleMember;
  readonly inspector: SampleMember;
  /** The first worker is the test login. */
  readonly workers: readonly SampleMember[];
}

export function createCaller(serverUrl: string, credentials: RequestCredentials = {}): CallRoute {
  return (route, input, formData) =>
    sendRequest(route, input, { serverUrl, fetch, formData, ...credentials });
}

/** Wraps around past the end of `items`. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("items must not be empty");
  return item;
}

export function buildFormData(fileName: string, content: Buffer): FormData {
  const formData = new FormData();
  formData.append("file", new Blob([new Uint8Array(content)]), fileName);
  return formData;
}
