import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useQcReviews } from "../use-qc-reviews";

export function QcHistoryLink({ jobId }: { readonly jobId: string }): ReactElement | null {
  const { t } = useTranslation();
  const reviewCount = useQcReviews(jobId).data?.items.length ?? 0;
  if (reviewCount === 0) return null;

  return (
    <ListRow
      title={t("qc.history.title")}
      subtitle={t("qc.history.reviewCount", { count: reviewCount })}
      leading={<IconTile icon="clipboard" />}
      onPress={() => router.navigate(`/jobs/${jobId}/qc-history`)}
    />
  );
}
