import { createTaskDispatcher } from "./platform/workers/task-dispatcher";

/** Each task is imported on first use, so a thread loads only the libraries that it needs. */
const TASK_LOADERS = {
  writeXlsx: async () => (await import("./modules/reports/exports/write-xlsx")).writeXlsx,
  parseImportFile: async () =>
    (await import("./modules/imports/parsing/parse-import-file")).parseImportFile,
  renderJobReport: async () =>
    (await import("./modules/job-report/pdf/render-job-report")).renderJobReport,
  renderLabelSheets: async () =>
    (await import("./modules/labels/render-label-sheets")).renderLabelSheets,
};

export type TaskLoaders = typeof TASK_LOADERS;

export const runWorkerTask = createTaskDispatcher(TASK_LOADERS);
