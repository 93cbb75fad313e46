import { ApiError, type ErrorBody } from "@ridgeboard/domain/errors/api-error";

type TaskLoader = () => Promise<(input: never) => unknown>;

export interface TaskRequest {
  readonly taskName: string;
  readonly input: unknown;
}

/** An error loses its class and fields between threads, so an ApiError is returned as data. */
export type TaskResponse = { readonly output: unknown } | { readonly error: ErrorBody };

/** Creates the function that a worker thread calls for each task. */
export function createTaskDispatcher(
  taskLoaders: Readonly<Record<string, TaskLoader>>,
): (request: TaskRequest) => Promise<TaskResponse> {
  return async ({ taskName, input }) => {
    const runTask = await taskLoaders[taskName]?.();
    if (!runTask) throw new RangeError(`Unknown taskName "${taskName}"`);
    try {
      return { output: await runTask(input as never) };
    } catch (error) {
      if (error instanceof ApiError) return { error: error.toJSON() };
      throw error;
    }
  };
}
