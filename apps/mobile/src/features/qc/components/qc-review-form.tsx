import { isFailure } from "@ridgeboard/domain/qc/qc-rules";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Card } from "@ridgeboard/ui/components/card";
import { ConfirmDialog } from "@ridgeboard/ui/components/confirm-dialog";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WriteButton } from "../../../components/write-button";
import { FormErrorBanner } from "../../../forms/form-error-banner";
import { FormTextField } from "../../../forms/form-fields";
import { OutstandingMaterials } from "../../job-materials";
import { JobFacts, JobHeading, RejectionBanner } from "../../jobs";
import { type QcReviewData, useQcReviewController } from "../use-qc-review-controller";
import { ReviewChecklist } from "./review-checklist";

export function QcReviewForm({ job, checklistItems, punchList }: QcReviewData): ReactElement {
  const { t } = useTranslation();
  const controller = useQcReviewController({ job, checklistItems, punchList });
  const { form, rows, resultError, pendingDecision, requestDecision, hasJobChanged } = controller;
  const unmarkedCount = rows.filter(({ result }) => result === undefined).length;
  const hasFailures = rows.some(({ result }) => result !== undefined && isFailure(result));

  const footer = (
    <>
      {(resultError !== undefined || form.errorText !== null || hasJobChanged) && (
        <View className="w-full gap-2">
          {resultError && (
            <Banner tone="danger" title={resultError.title} message={resultError.message} />
          )}
          {hasJobChanged ? (
            <Banner
              tone="warning"
              message={t("errors.version_conflict")}
              action={{ label: t("jobs.wizard.reload"), onPress: controller.reloadJob }}
            />
          ) : (
            <FormErrorBanner form={form} />
          )}
        </View>
      )}
      <WriteButton
        variant={hasFailures ? "primary" : "secondary"}
        icon="x"
        label={t("qc.reject")}
        isBusy={pendingDecision === "rejected"}
        isDisabled={pendingDecision === "approved"}
        onPress={() => requestDecision("rejected")}
      />
      <WriteButton
        variant={hasFailures ? "secondary" : "primary"}
        icon="check"
        label={t("qc.approve")}
        isBusy={pendingDecision === "approved"}
        isDisabled={pendingDecision === "rejected"}
        onPress={() => requestDecision("approved")}
      />
    </>
  );

  return (
    <>
      <Screen footer={footer}>
        <View className="gap-4">
          <JobHeading job={job} />
          <Card>
            <JobFacts job={job} showsTeam />
          </Card>
          <RejectionBanner job={job} />
        </View>
        <ReviewChecklist job={job} controller={controller} />
        <FormTextField
          form={form}
          name="notes"
          label={t("qc.notes")}
          hint={t("qc.notesHint")}
          isMultiline
        />
        <OutstandingMaterials job={job} />
      </Screen>
      <ConfirmDialog
        isOpen={controller.isConfirmingApproval}
        title={t("qc.confirmTitle", { title: job.title })}
        message={t("qc.confirmMessage")}
        confirmLabel={t("qc.approve")}
        onConfirm={controller.confirmApproval}
        onClose={controller.cancelApproval}
      >
        {unmarkedCount > 0 && (
          <Banner tone="warning" message={t("qc.unmarkedItems", { count: unmarkedCount })} />
        )}
        <OutstandingMaterials job={job} />
      </ConfirmDialog>
    </>
  );
}
