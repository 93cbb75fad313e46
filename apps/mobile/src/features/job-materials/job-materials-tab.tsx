import { serializeStockKey } from "@ridgeboard/domain/inventory/ledger";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import type { JobLine, JobMaterials } from "@ridgeboard/domain/movements/movement-schemas";
import { ButtonRow } from "@ridgeboard/ui/components/button-row";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryState } from "../../components/query-state";
import { WriteButton } from "../../components/write-button";
import { JobLineActions } from "./components/job-line-actions";
import { JobLineRow } from "./components/job-line-row";
import { JobMaterialPicker } from "./components/job-material-picker";
import { MaterialLinks } from "./components/material-links";
import { PlanSummary } from "./components/plan-summary";
import { PullSheet } from "./components/pull-sheet";
import { ReturnPartSheet } from "./components/return-part-sheet";
import { findLine } from "./job-lines";
import { useJobMaterialsController } from "./use-job-materials-controller";

export function JobMaterialsTab({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const controller = useJobMaterialsController(job);
  const { materials, canMove, sheet, openSheet, closeSheet } = controller;

  function renderActions(line: JobLine): ReactElement {
    const canPull = job.warehouseIds.includes(line.warehouseId);
    return (
      <JobLineActions
        line={line}
        isReturning={controller.isReturning(line)}
        onPull={canPull ? () => controller.openPullSheet(line) : undefined}
        onReturn={() => controller.returnLine(line)}
        onReturnPart={() => openSheet({ kind: "returnPart", line })}
      />
    );
  }

  function renderMaterials({ items, cost, plannedCost }: JobMaterials): ReactElement {
    if (items.length === 0) {
      const message = canMove ? t("movements.tab.emptyMessage") : undefined;
      return <EmptyState icon="package" title={t("movements.tab.emptyTitle")} message={message} />;
    }
    const planSummary = plannedCost !== null && (
      <PlanSummary cost={cost} plannedCost={plannedCost} />
    );
    return (
      <View className="gap-2">
        {isWide && planSummary}
        {items.map((line) => (
          <JobLineRow
            key={serializeStockKey(line)}
            line={line}
            hasPlan={plannedCost !== null}
            actions={canMove && renderActions(line)}
          />
        ))}
        {!isWide && planSummary}
      </View>
    );
  }

  const links = <MaterialLinks jobId={job.id} canPlan={controller.canPlan} />;

  return (
    <View className="gap-4">
      {(canMove || isWide) && (
        <ButtonRow>
          {isWide && <View className="grow flex-row">{links}</View>}
          {canMove && (
            <>
              <WriteButton
                variant="secondary"
                label={t("movements.load.title")}
                onPress={() => router.navigate(`/jobs/${job.id}/load`)}
              />
              <WriteButton
                variant="tonal"
                label={t("movements.pull.title")}
                onPress={() => openSheet({ kind: "pick" })}
              />
            </>
          )}
        </ButtonRow>
      )}
      <QueryState query={materials}>{renderMaterials}</QueryState>
      {!isWide && <ButtonRow>{links}</ButtonRow>}
      <JobMaterialPicker
        job={job}
        isOpen={sheet?.kind === "pick"}
        title={t("movements.pull.title")}
        currentLines={materials.data?.items ?? []}
        requiresStock
        onSelect={(line) => openSheet({ kind: "pull", line })}
        onClose={closeSheet}
      />
      {sheet?.kind === "pull" && (
        <PullSheet jobId={job.id} line={sheet.line} onClose={closeSheet} />
      )}
      {sheet?.kind === "returnPart" && (
        <ReturnPartSheet
          jobId={job.id}
          line={findLine(materials.data?.items ?? [], sheet.line) ?? sheet.line}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
