import type { BuiltInRoleKind, PermissionGrid } from "./permissions";

const NONE = { view: false, create: false, edit: false, delete: false };
const VIEW = { ...NONE, view: true };
const ALL = { view: true, create: true, edit: true, delete: true };

export const EMPTY_GRID: PermissionGrid = {
  jobs: NONE,
  inventory: NONE,
  equipment: NONE,
  users: NONE,
  warehouses: NONE,
  reports: NONE,
};

export const DEFAULT_GRIDS: Readonly<Record<BuiltInRoleKind, PermissionGrid>> = {
  worker: { ...EMPTY_GRID, jobs: VIEW, inventory: VIEW, equipment: VIEW },
  qc: { ...EMPTY_GRID, jobs: VIEW },
  warehouse_manager: { ...EMPTY_GRID, jobs: VIEW, inventory: ALL, equipment: ALL, warehouses: ALL },
  admin: { jobs: ALL, inventory: ALL, equipment: ALL, users: ALL, warehouses: ALL, reports: ALL },
};
