import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { canChangeFixes } from "@ridgeboard/domain/qc/qc-rules";
import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { Badge } from "@ridgeboard/ui/components/badge";
import { ButtonRow } from "@ridgeboard/ui/components/button-row";
import { Card } from "@ridgeboard/ui/components/card";
import { Field } from "@ridgeboard/ui/components/field";
import { SplitRow } from "@ridgeboard/ui/components/split-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WriteButton } from "../../../components/write-button";
import { FormErrorBanner } from "../../../forms/form-error-banner";
import { FormTextField } from "../../../forms/form-fields";
import { useFormField } from "../../../forms/use-form-field";
import { useViewer } from "../../../state/use-session";
import { PhotoField } from "../../documents";
import { useFixController, useReopenController } from "../use-fix-controller";
import { ResultDetails } from "./result-details";

interface PunchItemProps {
  readonly job: Job;
  readonly item: QcResult;
}

export function PunchItemCard({ job, item }: PunchItemProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewer();
  const isFixed = item.fix !== null;
  const Action = isFixed ? ReopenButton : FixForm;

  return (
    <Card role="group" aria-label={item.title} className="gap-3">
      <SplitRow
        trailing={
          <Badge
            tone={isFixed ? "success" : "warning"}
            label={t(isFixed ? "qc.punchList.fixed" : "qc.punchList.notFixed")}
          />
        }
      >
        <Text variant="rowTitle">{item.title}</Text>
      </SplitRow>
      <ResultDetails result={item} />
      {canChangeFixes(viewer, job) && <Action job={job} item={item} />}
    </Card>
  );
}

function FixForm({ job, item }: PunchItemProps): ReactElement {
  const { t } = useTranslation();
  const { form, groupKey, submitFix } = useFixController(job.id, item.id);
  const { value: photoIds, onChange: setPhotoIds, error } = useFormField(form, "photoIds");

  return (
    <>
      <Field label={t("qc.punchList.fixPhotos")} error={error}>
        <PhotoField job={job} groupKey={groupKey} photoIds={photoIds} onChange={setPhotoIds} />
      </Field>
      <FormTextField
        form={form}
        name="note"
        label={t("qc.punchList.fixNote")}
        onSubmitEditing={submitFix}
      />
      <FormErrorBanner form={form} />
      <ButtonRow>
        <WriteButton
          icon="check"
          label={t("qc.punchList.markFixed")}
          isBusy={form.isSubmitting}
          onPress={submitFix}
        />
      </ButtonRow>
    </>
  );
}

function ReopenButton({ job, item }: PunchItemProps): ReactElement {
  const { t } = useTranslation();
  const { isReopening, reopenItem } = useReopenController(job.id, item);
  return (
    <ButtonRow>
      <WriteButton
        variant="secondary"
        icon="rotate-ccw"
        label={t("qc.punchList.reopen")}
        isBusy={isReopening}
        onPress={reopenItem}
      />
    </ButtonRow>
  );
}
