import { PERMISSION_MODULES } from "@ridgeboard/domain/permissions/permissions";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryState } from "../../components/query-state";
import { WriteButton, WriteIconButton } from "../../components/write-button";
import { UnsavedChangesGuard } from "../../forms/unsaved-changes-guard";
import { getRoleName } from "../../i18n/role-name";
import { ScreenHeader } from "../../navigation/screen-header";
import { PermissionRow } from "./components/permission-row";
import { DeleteRoleDialog, RenameRoleDialog } from "./components/role-dialogs";
import { useRoleController } from "./use-role-controller";

export function RoleScreen({ roleId }: { readonly roleId: string }): ReactElement {
  const { t } = useTranslation();
  const controller = useRoleController(roleId);
  const { query, grid, isDirty, canEditGrid, canRenameOrDelete, dialog, setDialog } = controller;
  const role = query.data;
  const closeDialog = (): void => setDialog(null);

  return (
    <Screen
      width="full"
      onRefresh={() => query.refetch()}
      footer={
        canEditGrid && (
          <WriteButton
            label={t("people.roles.save")}
            isDisabled={!isDirty}
            isBusy={controller.isSaving}
            onPress={controller.saveGrid}
          />
        )
      }
    >
      <ScreenHeader
        title={role ? getRoleName(t, role) : t("people.members.role")}
        actions={
          canRenameOrDelete && (
            <>
              <WriteIconButton
                icon="edit-2"
                tone="accent"
                label={t("people.roles.rename")}
                onPress={() => setDialog("rename")}
              />
              <WriteIconButton
                icon="trash-2"
                tone="danger"
                label={t("people.roles.delete")}
                isDisabled={isDirty}
                onPress={() => setDialog("delete")}
              />
            </>
          )
        }
      />
      <QueryState query={query}>
        {({ kind }) => (
          <View className="gap-4">
            <Text tone="muted">{t(`people.roles.kinds.${kind}`)}</Text>
            {!canEditGrid && (
              <Banner
                icon="lock"
                message={t(kind === "admin" ? "errors.admin_role_locked" : "people.roles.readOnly")}
              />
            )}
            <View className="gap-2">
              {PERMISSION_MODULES.map((module) => (
                <PermissionRow
                  key={module}
                  module={module}
                  rights={{ kind, permissions: grid }}
                  isEditable={canEditGrid}
                  onChange={controller.changePermission}
                />
              ))}
            </View>
          </View>
        )}
      </QueryState>
      <UnsavedChangesGuard isDirty={isDirty && !controller.isSaving} />
      {role && dialog === "rename" && <RenameRoleDialog role={role} onClose={closeDialog} />}
      {role && dialog === "delete" && (
        <DeleteRoleDialog
          role={role}
          onDeleted={() => router.dismissTo("/settings/roles")}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
