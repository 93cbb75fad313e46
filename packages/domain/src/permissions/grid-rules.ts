import { z } from "zod";

import {
  PERMISSION_ACTIONS,
  PERMISSION_MODULES,
  type PermissionAction,
  type PermissionGrid,
  type PermissionModule,
} from "./permissions";

export interface Permission {
  readonly module: PermissionModule;
  readonly action: PermissionAction;
}

export interface GridDifference {
  readonly granted: Permission[];
  readonly revoked: Permission[];
}

/** A grid in which any module or action may be left out. */
export const gridPatchSchema = z.partialRecord(
  z.enum(PERMISSION_MODULES),
  z.partialRecord(z.enum(PERMISSION_ACTIONS), z.boolean()),
);

export type GridPatch = z.infer<typeof gridPatchSchema>;

const ALL_PERMISSIONS: readonly Permission[] = PERMISSION_MODULES.flatMap((module) =>
  PERMISSION_ACTIONS.map((action) => ({ module, action })),
);

/** False for a permission that governs nothing: reports can only be viewed. */
export function isGrantable({ module, action }: Permission): boolean {
  return module !== "reports" || action === "view";
}

export function listPermissions(grid: PermissionGrid): Permission[] {
  return ALL_PERMISSIONS.filter((permission) => isGrantable(permission) && isSet(grid, permission));
}

/** Applies `patch`, adds the implied permissions and clears those that are not grantable. */
export function applyGridPatch(grid: PermissionGrid, patch: GridPatch): PermissionGrid {
  const requestedPermissions = ALL_PERMISSIONS.filter(
    ({ module, action }) => patch[module]?.[action] ?? grid[module][action],
  );
  return buildGrid(
    (permission) =>
      isGrantable(permission) &&
      requestedPermissions.some((requested) => impliesPermission(requested, permission)),
  );
}

/** Granting also grants what `target` implies; revoking also revokes what implies `target`. */
export function setPermission(
  grid: PermissionGrid,
  target: Permission,
  isGranted: boolean,
): PermissionGrid {
  return buildGrid((permission) =>
    isGranted
      ? isSet(grid, permission) || impliesPermission(target, permission)
      : isSet(grid, permission) && !impliesPermission(permission, target),
  );
}

export function compareGrids(previousGrid: PermissionGrid, grid: PermissionGrid): GridDifference {
  return {
    granted: listPermissions(grid).filter((permission) => !isSet(previousGrid, permission)),
    revoked: listPermissions(previousGrid).filter((permission) => !isSet(grid, permission)),
  };
}

/** The smallest patch that turns `previousGrid` into `grid`. */
export function createGridPatch(previousGrid: PermissionGrid, grid: PermissionGrid): GridPatch {
  const { granted, revoked } = compareGrids(previousGrid, grid);
  const patch: GridPatch = {};
  for (const { module, action } of [...granted, ...revoked]) {
    patch[module] = { ...patch[module], [action]: grid[module][action] };
  }
  return patch;
}

/** A permission implies itself and its module's view. Reports show jobs, so they imply jobs.view. */
function impliesPermission(source: Permission, target: Permission): boolean {
  if (source.module === target.module) {
    return target.action === source.action || target.action === "view";
  }
  return source.module === "reports" && target.module === "jobs" && target.action === "view";
}

function isSet(grid: PermissionGrid, { module, action }: Permission): boolean {
  return grid[module][action];
}

function buildGrid(isGranted: (permission: Permission) => boolean): PermissionGrid {
  const rows = PERMISSION_MODULES.map((module) => {
    const cells = PERMISSION_ACTIONS.map((action) => [action, isGranted({ module, action })]);
    return [module, Object.fromEntries(cells)];
  });
  return Object.fromEntries(rows) as PermissionGrid;
}
