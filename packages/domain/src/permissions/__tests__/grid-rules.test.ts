import fc from "fast-check";
import { expect, test } from "vitest";

import { DEFAULT_GRIDS, EMPTY_GRID } from "../default-grids";
import {
  applyGridPatch,
  createGridPatch,
  isGrantable,
  listPermissions,
  setPermission,
} from "../grid-rules";
import { PERMISSION_ACTIONS, PERMISSION_MODULES } from "../permissions";

test("granting a write permission grants view", () => {
  const grid = setPermission(EMPTY_GRID, { module: "inventory", action: "delete" }, true);

  expect(grid.inventory).toEqual({ view: true, create: false, edit: false, delete: true });
});

test("revoking jobs.view revokes the jobs row and reports.view", () => {
  const grid = applyGridPatch(EMPTY_GRID, { jobs: { edit: true }, reports: { view: true } });

  expect(setPermission(grid, { module: "jobs", action: "view" }, false)).toEqual(EMPTY_GRID);
});

test("a permission that governs nothing is not stored", () => {
  const grid = applyGridPatch(EMPTY_GRID, DEFAULT_GRIDS.admin);

  expect(grid.reports).toEqual({ view: true, create: false, edit: false, delete: false });
});

test("reports.view implies jobs.view", () => {
  expect(listPermissions(applyGridPatch(EMPTY_GRID, { reports: { view: true } }))).toEqual([
    { module: "jobs", action: "view" },
    { module: "reports", action: "view" },
  ]);
});

test("the patch of any sequence of edits reproduces the edited grid", () => {
  const permission = fc
    .record({
      module: fc.constantFrom(...PERMISSION_MODULES),
      action: fc.constantFrom(...PERMISSION_ACTIONS),
    })
    .filter(isGrantable);
  const savedGrid = DEFAULT_GRIDS.warehouse_manager;

  fc.assert(
    fc.property(fc.array(fc.tuple(permission, fc.boolean())), (edits) => {
      const editedGrid = edits.reduce((grid, edit) => setPermission(grid, ...edit), savedGrid);

      expect(applyGridPatch(savedGrid, createGridPatch(savedGrid, editedGrid))).toEqual(editedGrid);
    }),
  );
});
