import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { getOpenItems } from "../qc-presentation";
import { usePunchList } from "../use-qc-reviews";
import { PunchListProgress } from "./punch-list-progress";

/** The open items of a rejected job, as a link to its punch list. */
export function PunchListSummary({ job }: { readonly job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { isolateText } = useFormat();
  const punchList = usePunchList(job.id);
  if (job.status !== "in_progress" || punchList.length === 0) return null;
  const openTitles = getOpenItems(punchList).map(({ title }) => isolateText(title));

  return (
    <ListRow
      title={t("qc.punchList.title")}
      subtitle={openTitles.join("\n")}
      leading={<IconTile icon="tool" tone={openTitles.length > 0 ? "warning" : "success"} />}
      onPress={() => router.navigate(`/jobs/${job.id}/punch-list`)}
    >
      <PunchListProgress punchList={punchList} />
    </ListRow>
  );
}
