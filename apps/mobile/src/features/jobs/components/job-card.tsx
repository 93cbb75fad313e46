import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/use-format";
import { usePreferences } from "../../../state/use-preferences";
import { describeJobSite } from "../job-presentation";
import { JobBadges } from "./job-badges";

interface JobCardProps {
  readonly job: JobSummary;
  readonly onPress: () => void;
}

export function JobCard({ job, onPress }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { formatCalendarDate, formatMoney } = useFormat();
  return (
    <ListRow
      title={job.title}
      subtitle={describeJobSite(t, job, locale)}
      badges={<JobBadges job={job} />}
      value={formatMoney(job.cost)}
      valueCaption={formatCalendarDate(job.plannedStart)}
      onPress={onPress}
    />
  );
}
