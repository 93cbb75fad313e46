import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/add-button";
import { PermissionGate } from "../../components/permission-gate";
import { QueryState } from "../../components/query-state";
import { ScreenHeader } from "../../navigation/screen-header";
import { AddItemDialog, EditItemDialog, RemoveItemDialog } from "./components/checklist-dialogs";
import { ChecklistItems } from "./components/checklist-items";
import { EmptyChecklist } from "./components/empty-checklist";
import { useChecklistController } from "./use-checklist-controller";

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, canEdit, dialog, openDialog, closeDialog } = useChecklistController();

  return (
    <>
      <ScreenHeader
        title={t("qc.checklist.title")}
        actions={
          canEdit && (
            <AddButton label={t("qc.checklist.add")} onPress={() => openDialog({ kind: "add" })} />
          )
        }
      />
      <PermissionGate route={checklistRoutes.createChecklistItem}>
        <Screen onRefresh={query.refetch}>
          <QueryState query={query}>
            {({ items }) =>
              items.length === 0 ? (
                <EmptyChecklist />
              ) : (
                <ChecklistItems
                  items={items}
                  onEdit={(item) => openDialog({ kind: "edit", item })}
                  onRemove={(item) => openDialog({ kind: "remove", item })}
                />
              )
            }
          </QueryState>
        </Screen>
      </PermissionGate>
      {dialog?.kind === "add" && <AddItemDialog onClose={closeDialog} />}
      {dialog?.kind === "edit" && <EditItemDialog item={dialog.item} onClose={closeDialog} />}
      {dialog?.kind === "remove" && <RemoveItemDialog item={dialog.item} onClose={closeDialog} />}
    </>
  );
}
