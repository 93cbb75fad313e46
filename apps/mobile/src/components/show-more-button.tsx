import { Button } from "@ridgeboard/ui/components/button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ApiList } from "../api/use-api-list";

export function ShowMoreButton({ list }: { readonly list: ApiList<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!list.hasMore) return null;
  return (
    <Button
      variant="secondary"
      label={t("common.actions.showMore")}
      isBusy={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}
