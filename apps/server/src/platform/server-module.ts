import type { Endpoint } from "./http/endpoint";
import type { BackgroundTask } from "./tasks/background-task";

export interface ServerModule {
  readonly endpoints: readonly Endpoint[];
  readonly tasks?: readonly BackgroundTask<never>[];
}
