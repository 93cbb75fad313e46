import { serializeStockKey } from "@ridgeboard/domain/inventory/ledger";
import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { movementRoutes } from "@ridgeboard/domain/movements/movement-routes";
import type { JobMaterials } from "@ridgeboard/domain/movements/movement-schemas";
import { Section } from "@ridgeboard/ui/components/section";
import { SkeletonList } from "@ridgeboard/ui/components/skeleton";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../../api/use-api-query";
import { QueryState } from "../../../components/query-state";
import { getOutstandingLines } from "../job-lines";
import { JobLineRow } from "./job-line-row";

/** Lists what is still out, which counts as used once the job is completed. */
export function OutstandingMaterials({
  job,
}: {
  readonly job: Pick<JobSummary, "id">;
}): ReactElement {
  const { t } = useTranslation();
  const materials = useApiQuery(movementRoutes.getJobMaterials, {
    params: { id: job.id },
    query: {},
  });

  function renderLines({ items, plannedCost }: JobMaterials): ReactElement {
    const lines = getOutstandingLines(items);
    return (
      <>
        <Text variant="caption" tone="muted">
          {lines.length > 0 ? t("movements.outstanding.message") : t("movements.outstanding.none")}
        </Text>
        {lines.map((line) => (
          <JobLineRow key={serializeStockKey(line)} line={line} hasPlan={plannedCost !== null} />
        ))}
      </>
    );
  }

  return (
    <Section title={t("movements.outstanding.title")}>
      <QueryState query={materials} skeleton={<SkeletonList rowCount={2} />}>
        {renderLines}
      </QueryState>
    </Section>
  );
}
