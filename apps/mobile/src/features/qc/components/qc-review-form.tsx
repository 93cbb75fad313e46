import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Card } from "@ridgeboard/ui/components/card";
import { ConfirmDialog } from "@ridgeboard/ui/components/confirm-dialog";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WriteButton } from "../../../components/write-button";
import { FormErrorBanner } from "../../../forms/form-error-banner";
import { FormTextField } from "../../../forms/form-fields";
import { UnsavedChangesGuard } from "../../../forms/unsaved-changes-guard";
import { OutstandingMaterials } from "../../job-materials";
import { JobFacts, JobHeading, RejectionBanner } from "../../jobs";
import { useQcReviewController } from "../use-qc-review-controller";

export function QcReviewForm({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation();
  const { form, pendingDecision, submitDecision, isConfirmingApproval, setIsConfirmingApproval } =
    useQcReviewController(job);

  const footer = (
    <>
      <FormErrorBanner form={form} />
      <WriteButton
        variant="secondary"
        icon="x"
        label={t("qc.reject")}
        isBusy={pendingDecision === "rejected"}
        isDisabled={pendingDecision === "approved"}
        onPress={() => submitDecision("rejected")}
      />
      <WriteButton
        icon="check"
        label={t("qc.approve")}
        isBusy={pendingDecision === "approved"}
        isDisabled={pendingDecision === "rejected"}
        onPress={() => setIsConfirmingApproval(true)}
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
        isOpen={isConfirmingApproval}
        title={t("qc.confirmTitle", { title: job.title })}
        message={t("qc.confirmMessage")}
        confirmLabel={t("qc.approve")}
        onConfirm={() => submitDecision("approved")}
        onClose={() => setIsConfirmingApproval(false)}
      >
        <OutstandingMaterials job={job} />
      </ConfirmDialog>
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </>
  );
}
