import { setTimeout } from "node:timers/promises";

import { Logger, parseCronItems, run, type TaskList } from "graphile-worker";

import { createPool } from "../database/create-pool";
import type { Services } from "../services";
import type { BackgroundTask } from "./background-task";
import { recoverTasks } from "./recover-tasks";

const CONCURRENCY = 4;
const RECOVERY_INTERVAL_MS = 3000;
const DRAIN_POLL_INTERVAL_MS = 10;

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

  const pool = createPool(services.settings.DATABASE_URL, {
    max: CONCURRENCY,
    stream: services.databaseMonitor.createSocket,
  });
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

  // A scheduled task may run long, and its next occurrence makes up for an interrupted one.
  const queuedTaskNames = tasks.filter((task) => !task.schedule).map((task) => task.name);
  const recoveryTimer = setInterval(() => {
    recoverTasks(services.database, queuedTaskNames).catch((err) =>
      services.logger.warn({ err }, "Cannot recover interrupted tasks"),
    );
  }, RECOVERY_INTERVAL_MS);

  async function stop(): Promise<void> {
    clearInterval(recoveryTimer);
    await runner.stop();
    // The statement that records the last task's outcome may still be waiting for a connection,
    // and an ending pool would never give it one.
    while (pool.waitingCount > 0) await setTimeout(DRAIN_POLL_INTERVAL_MS);
    await pool.end();
  }

  return { stop };
}
