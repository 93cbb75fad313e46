import { IconButton } from "@ridgeboard/ui/components/icon-button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../../api/use-write-guard";
import { ActionsMenu } from "../../../components/actions-menu";
import { WriteIconButton } from "../../../components/write-button";

interface JobHeaderActionsProps {
  readonly onShare: () => void;
  readonly onEdit?: () => void;
  readonly onOpenReport: () => void;
  readonly canDelete: boolean;
  readonly onDelete: () => void;
}

export function JobHeaderActions({
  onShare,
  onEdit,
  onOpenReport,
  canDelete,
  onDelete,
}: JobHeaderActionsProps): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  return (
    <>
      <IconButton icon="share-2" tone="accent" label={t("jobs.actions.share")} onPress={onShare} />
      {onEdit && (
        <WriteIconButton
          icon="edit-2"
          tone="accent"
          label={t("jobs.actions.edit")}
          onPress={onEdit}
        />
      )}
      <ActionsMenu
        actions={[
          {
            icon: "file-text",
            label: t("jobReport.title"),
            isVisible: true,
            ...getWriteProps(onOpenReport),
          },
          {
            icon: "trash-2",
            label: t("jobs.actions.delete"),
            isVisible: canDelete,
            isDestructive: true,
            ...getWriteProps(onDelete),
          },
        ]}
      />
    </>
  );
}
