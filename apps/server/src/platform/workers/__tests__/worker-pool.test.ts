import { ApiError } from "@ridgeboard/domain/errors/api-error";
import { afterAll, expect, test } from "vitest";

import { createTaskDispatcher } from "../task-dispatcher";
import { MAX_PENDING_TASKS, WorkerPool } from "../worker-pool";

const LABEL_INPUT = {
  locale: "en",
  paperSize: "a4",
  startPosition: 1,
  labels: [{ name: "Nails", identifier: "004410", qrPayload: "004410" }],
};

const pool = new WorkerPool();
afterAll(() => pool.close());

function runTask(input = LABEL_INPUT) {
  return pool.runTask("renderLabelSheets", input);
}

test("a task past MAX_PENDING_TASKS is refused before any pending task finishes", async () => {
  const pendingTasks = Array.from({ length: MAX_PENDING_TASKS }, () => runTask());
  await expect(Promise.race([...pendingTasks, runTask()])).rejects.toMatchObject({
    code: "service_unavailable",
  });
  await Promise.all(pendingTasks);
});

test("a failed task does not affect the next one", async () => {
  await expect(runTask({ ...LABEL_INPUT, labels: null })).rejects.toThrow();
  expect(await runTask()).toBeInstanceOf(Uint8Array);
});

test("the dispatcher returns an ApiError as data", async () => {
  const dispatchTask = createTaskDispatcher({
    refuseInput: async () => () =>
      Promise.reject(new ApiError("too_large", { values: { max: 5 } })),
  });
  expect(await dispatchTask({ taskName: "refuseInput" })).toMatchObject({
    error: { code: "too_large", values: { max: 5 } },
  });
});
