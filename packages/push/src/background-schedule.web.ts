import type { BackgroundSchedule } from "./background-schedule-types";

const HIDDEN_TAB_INTERVAL_MS = 60_000;

export function defineBackgroundSchedule(runCheck: () => Promise<boolean>): BackgroundSchedule {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    async startChecks() {
      timer ??= setInterval(() => {
        if (document.hidden) void runCheck();
      }, HIDDEN_TAB_INTERVAL_MS);
    },
    async stopChecks() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
