import { expect, test } from "vitest";

import { DEFAULT_GRIDS, EMPTY_GRID } from "../../permissions/default-grids";
import { applyGridPatch } from "../../permissions/grid-rules";
import { canInviteWithRole } from "../people-rules";

test("a worker cannot invite with a custom role that sees every job, even with an equal grid", () => {
  const permissions = applyGridPatch(EMPTY_GRID, { users: { create: true }, jobs: { edit: true } });

  expect(canInviteWithRole({ kind: "worker", permissions }, { kind: "custom", permissions })).toBe(
    false,
  );
});

test("a delegate cannot invite a worker who would have permissions that the delegate lacks", () => {
  const permissions = applyGridPatch(EMPTY_GRID, { users: { create: true } });
  const workerRole = { kind: "worker", permissions: DEFAULT_GRIDS.worker };

  expect(canInviteWithRole({ kind: "custom", permissions }, workerRole)).toBe(false);
});
