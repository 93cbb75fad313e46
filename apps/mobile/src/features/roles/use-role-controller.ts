import { type RoleDetail, roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { EMPTY_GRID } from "@ridgeboard/domain/permissions/default-grids";
import {
  type GridPatch,
  type Permission,
  applyGridPatch,
  createGridPatch,
  setPermission,
} from "@ridgeboard/domain/permissions/grid-rules";
import type { PermissionGrid } from "@ridgeboard/domain/permissions/permissions";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../api/use-api-mutation";
import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { useCanCall } from "../../state/use-session";

type RoleDialog = "rename" | "delete";

interface RoleController {
  readonly query: QueryStatus<RoleDetail>;
  /** The saved grid with the unsaved changes applied. */
  readonly grid: PermissionGrid;
  readonly isDirty: boolean;
  readonly isSaving: boolean;
  readonly canEditGrid: boolean;
  readonly canRenameOrDelete: boolean;
  readonly changePermission: (permission: Permission, isGranted: boolean) => void;
  readonly saveGrid: () => void;
  readonly dialog: RoleDialog | null;
  readonly setDialog: (dialog: RoleDialog | null) => void;
}

export function useRoleController(roleId: string): RoleController {
  const { t } = useTranslation();
  const toast = useToast();
  const params = { id: roleId };
  const query = useApiQuery(roleRoutes.getRole, { params });
  const canUpdate = useCanCall(roleRoutes.updateRole);
  const [dialog, setDialog] = useState<RoleDialog | null>(null);
  // Only the changes are kept and sent, so another admin's concurrent edit is not overwritten.
  const [patch, setPatch] = useState<GridPatch | null>(null);
  const mutation = useApiMutation(roleRoutes.updateRole, {
    onSuccess: () => toast.show({ tone: "success", message: t("people.roles.saved") }),
  });

  const role = query.data;
  const savedGrid = role?.permissions ?? EMPTY_GRID;
  const grid = applyGridPatch(savedGrid, patch ?? {});
  const unsavedPatch = createGridPatch(savedGrid, grid);
  const canEditGrid = canUpdate && role !== undefined && role.kind !== "admin";
  const isDirty = canEditGrid && Object.keys(unsavedPatch).length > 0;
  if (patch !== null && !isDirty) setPatch(null);

  function changePermission(permission: Permission, isGranted: boolean): void {
    setPatch(createGridPatch(savedGrid, setPermission(grid, permission, isGranted)));
  }

  return {
    query,
    grid,
    isDirty,
    isSaving: mutation.isPending,
    canEditGrid,
    canRenameOrDelete: canUpdate && role?.kind === "custom",
    changePermission,
    saveGrid: () => void mutation.send({ params, body: { permissions: unsavedPatch } }),
    dialog,
    setDialog,
  };
}
