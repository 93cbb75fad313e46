import { Logger, parseCronItems, run, type TaskList } from "graphile-worker";

import { createPool } from "../database/create-pool";
import type { Services } from "../services";
import type { BackgroundTask } from "./background-task";

const CONCURRENCY = 4;

export interface TaskRunner {
  readonly stop: () => Promise<void>;
}

export async function startTaskRunner(
  services: Services,
  tasks: readonly BackgroundTask<never>[],
): Promise<TaskRunner> {
  const taskList: TaskList = {};
  for (const task of tasks) taskList[task.name] = (payload) => task.run(services, payload as never);
  const cronItems = tasks.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 3 } }] : [],
  );

  const pool = createPool(services.settings.DATABASE_URL, { max: CONCURRENCY });
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      if (level === "error" || level === "warning") services.logger.warn(message);
      else services.logger.debug(message);
    }),
  });

  async function stop(): Promise<void> {
    await runner.stop();
    await pool.end();
  }

  return { stop };
}
