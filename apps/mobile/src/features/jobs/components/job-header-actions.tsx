import { IconButton } from "@ridgeboard/ui/components/icon-button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WriteIconButton } from "../../../components/write-button";

interface JobHeaderActionsProps {
  readonly onShare: () => void;
  readonly onEdit?: () => void;
  readonly onDelete?: () => void;
}

export function JobHeaderActions({
  onShare,
  onEdit,
  onDelete,
}: JobHeaderActionsProps): ReactElement {
  const { t } = useTranslation();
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
      {onDelete && (
        <WriteIconButton
          icon="trash-2"
          tone="muted"
          label={t("jobs.actions.delete")}
          onPress={onDelete}
        />
      )}
    </>
  );
}
