import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import type { ChecklistItem } from "@ridgeboard/domain/qc/qc-schemas";
import { Button } from "@ridgeboard/ui/components/button";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Section } from "@ridgeboard/ui/components/section";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { useWriteGuard } from "../../../api/use-write-guard";
import { WriteIconButton } from "../../../components/write-button";

interface ChecklistItemsProps {
  readonly items: readonly ChecklistItem[];
  readonly onEdit: (item: ChecklistItem) => void;
  readonly onRemove: (item: ChecklistItem) => void;
}

export function ChecklistItems({ items, onEdit, onRemove }: ChecklistItemsProps): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const [isReordering, setIsReordering] = useState(false);
  const mutation = useApiMutation(checklistRoutes.updateChecklistItem);
  const reorderAction = isReordering
    ? { label: t("common.actions.done"), onPress: () => setIsReordering(false) }
    : { label: t("qc.checklist.reorder"), ...getWriteProps(() => setIsReordering(true)) };

  function moveItem({ id }: ChecklistItem, index: number): void {
    void mutation.send({ params: { id }, body: { index } });
  }

  function renderMoveActions(item: ChecklistItem, index: number): ReactElement {
    const isBusy = mutation.pendingInputs.some(({ params }) => params.id === item.id);
    return (
      <>
        <WriteIconButton
          icon="arrow-up"
          label={t("qc.checklist.moveUp")}
          isBusy={isBusy}
          isDisabled={index === 0}
          onPress={() => moveItem(item, index - 1)}
        />
        <WriteIconButton
          icon="arrow-down"
          label={t("qc.checklist.moveDown")}
          isBusy={isBusy}
          isDisabled={index === items.length - 1}
          onPress={() => moveItem(item, index + 1)}
        />
      </>
    );
  }

  function renderEditActions(item: ChecklistItem): ReactElement {
    return (
      <>
        <WriteIconButton
          icon="edit-2"
          tone="accent"
          label={t("common.actions.edit")}
          onPress={() => onEdit(item)}
        />
        <WriteIconButton
          icon="trash-2"
          tone="muted"
          label={t("common.actions.remove")}
          onPress={() => onRemove(item)}
        />
      </>
    );
  }

  return (
    <Section
      title={t("qc.checklist.itemCount", { count: items.length })}
      description={t("qc.checklist.description")}
      action={<Button variant="ghost" size="compact" {...reorderAction} />}
    >
      {items.map((item, index) => (
        <ListRow
          key={item.id}
          title={item.title}
          actions={isReordering ? renderMoveActions(item, index) : renderEditActions(item)}
        />
      ))}
    </Section>
  );
}
