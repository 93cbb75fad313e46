import { isPositive, isZero } from "@ridgeboard/domain/numbers/decimal";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Section } from "@ridgeboard/ui/components/section";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "../../../components/error-banner";
import { ShowMoreButton } from "../../../components/show-more-button";
import { useFormat } from "../../../i18n/use-format";
import { openScreen } from "../../../navigation/open-screen";
import type { MaterialJobList } from "../use-material-detail-controller";

interface MaterialJobsSectionProps {
  readonly jobs: MaterialJobList;
  readonly unit: string;
}

export function MaterialJobsSection({ jobs, unit }: MaterialJobsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (!jobs.firstPage)
    return <ErrorBanner error={jobs.error} onRetry={() => void jobs.refetch()} />;
  const { totalQuantity, hiddenQuantity } = jobs.firstPage;
  if (isZero(totalQuantity)) return null;

  return (
    <Section
      title={t("inventory.detail.onJobs")}
      action={
        <Text variant="strong" tone="muted" isTabular>
          {formatQuantity(totalQuantity, unit)}
        </Text>
      }
    >
      {jobs.data?.map((job) => (
        <ListRow
          key={job.id}
          title={job.title}
          value={formatQuantity(job.quantity, unit)}
          onPress={() => openScreen(`/jobs/${job.id}`)}
        />
      ))}
      <ShowMoreButton list={jobs} />
      {isPositive(hiddenQuantity) && (
        <ListRow
          title={t("inventory.detail.otherJobs")}
          value={formatQuantity(hiddenQuantity, unit)}
        />
      )}
    </Section>
  );
}
