import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../../api/use-write-guard";
import { useCanCall } from "../../../state/use-session";
import { LABEL_SOURCES, type LabelType } from "../label-sources";

export function NothingToLabel({ type }: { readonly type: LabelType }): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const { createRoute, createPath, createLabelKey } = LABEL_SOURCES[type];
  const canCreate = useCanCall(createRoute);
  const createAction = {
    label: t(createLabelKey),
    ...getWriteProps(() => router.push(createPath)),
  };
  return (
    <EmptyState
      icon="printer"
      title={t("labels.emptyTitle")}
      message={t(`labels.emptyMessage.${type}`)}
      action={canCreate ? createAction : undefined}
    />
  );
}
