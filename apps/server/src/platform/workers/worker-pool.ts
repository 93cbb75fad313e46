import { availableParallelism } from "node:os";

import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { Piscina } from "piscina";

import { WORKER_ENTRY_PATH } from "../../paths";
import type { TaskLoaders } from "../../worker-tasks";
import type { TaskRequest, TaskResponse } from "./task-dispatcher";

/** Running and queued tasks together. */
export const MAX_PENDING_TASKS = 16;
/** Leaves at least one core to the main thread. */
const MAX_THREAD_COUNT = availableParallelism() > 2 ? 2 : 1;
const IDLE_TIMEOUT_MS = 20_000;
/** Includes the time in the queue. On expiry the task's thread is terminated. */
const TASK_TIMEOUT_MS = 120_000;

type TaskName = keyof TaskLoaders;
type Task<Name extends TaskName> = TaskLoaders[Name] extends () => Promise<
  (input: infer Input) => infer Output
>
  ? { input: Input; output: Awaited<Output> }
  : never;

/** Runs CPU-bound tasks off the main thread. Threads start on demand and exit when idle. */
export class WorkerPool {
  private pendingTaskCount = 0;
  private readonly threads = new Piscina<TaskRequest, TaskResponse>({
    filename: WORKER_ENTRY_PATH,
    name: "runWorkerTask",
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  /**
   * `input` and the result are copied by structured clone, so a Buffer arrives as a Uint8Array.
   * Rejects with `service_unavailable` when the queue is full or the task times out.
   */
  async runTask<Name extends TaskName>(
    taskName: Name,
    input: Task<Name>["input"],
  ): Promise<Task<Name>["output"]> {
    this.assertCapacity();
    this.pendingTaskCount += 1;
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    try {
      const response = await this.threads.run({ taskName, input }, { signal });
      if ("error" in response) throw new ApiError(response.error.code, response.error);
      return response.output as Task<Name>["output"];
    } catch (error) {
      throw signal.aborted ? new ApiError("service_unavailable") : error;
    } finally {
      this.pendingTaskCount -= 1;
    }
  }

  /** Lets a handler refuse a request before it loads a large input. */
  assertCapacity(): void {
    if (this.pendingTaskCount >= MAX_PENDING_TASKS) throw new ApiError("service_unavailable");
  }

  close(): Promise<void> {
    return this.threads.destroy();
  }
}
