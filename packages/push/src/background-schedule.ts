import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import type { BackgroundSchedule } from "./background-schedule-types";

const TASK_NAME = "ridgeboard.check-notifications";
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads: a headless launch renders no component. */
export function defineBackgroundSchedule(runCheck: () => Promise<boolean>): BackgroundSchedule {
  TaskManager.defineTask(TASK_NAME, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await runCheck()) ? Success : Failed;
  });
  return {
    startChecks: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    stopChecks: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
