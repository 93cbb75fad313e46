import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { Card } from "@ridgeboard/ui/components/card";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { getSelectedWarehouses, type JobFormValues } from "../job-form";
import type { WizardStepKey, WizardStepProps } from "../wizard-step-props";

export function ReviewStep({
  form,
  warehouses,
  attachments,
  goToStep,
}: WizardStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, isolateText } = useFormat();
  const values = useWatch({ control: form.control }) as JobFormValues;
  const members = values.knownMembers.filter(({ id }) => values.memberIds.includes(id));
  const uploads = attachments.uploads.filter(({ status }) => status !== "refused");

  return (
    <View className="gap-2">
      <ReviewCard stepKey="details" onEdit={goToStep}>
        <DetailRow label={t("jobs.fields.title")} value={values.title} />
        <DetailRow label={t("jobs.fields.address")} value={values.address} />
        <DetailRow label={t("jobs.fields.customerName")} value={values.customerName} />
        {values.customerPhone.trim() !== "" && (
          <DetailRow
            label={t("jobs.fields.customerPhone")}
            value={isolateText(values.customerPhone)}
          />
        )}
        {values.plannedStart !== "" && (
          <DetailRow
            label={t("jobs.fields.plannedStart")}
            value={formatCalendarDate(values.plannedStart)}
          />
        )}
      </ReviewCard>
      <ReviewCard stepKey="warehouses" onEdit={goToStep}>
        {getSelectedWarehouses(values.warehouseIds, warehouses.data ?? []).map(({ id, name }) => (
          <Text key={id}>{name}</Text>
        ))}
      </ReviewCard>
      <ReviewCard stepKey="team" onEdit={goToStep}>
        {members.length === 0 && <Banner tone="warning" message={t("jobs.detail.noTeam")} />}
        {members.map(({ id, displayName }) => (
          <Text key={id}>{displayName}</Text>
        ))}
      </ReviewCard>
      <ReviewCard stepKey="documents" onEdit={goToStep}>
        {uploads.length === 0 && <Text tone="muted">{t("jobs.wizard.documents.none")}</Text>}
        {uploads.map(({ id, name }) => (
          <Text key={id}>{name}</Text>
        ))}
      </ReviewCard>
    </View>
  );
}

interface ReviewCardProps {
  readonly stepKey: WizardStepKey;
  readonly onEdit: (stepKey: WizardStepKey) => void;
  readonly children: ReactNode;
}

function ReviewCard({ stepKey, onEdit, children }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const section = t(`jobs.wizard.${stepKey}.name`);
  return (
    <Card role="group" aria-label={section}>
      <View className="-my-2 -me-3 flex-row items-center justify-between">
        <Text variant="rowTitle">{section}</Text>
        <Button
          variant="ghost"
          size="compact"
          label={t("common.actions.edit")}
          aria-label={t("jobs.wizard.review.editSection", { section })}
          onPress={() => onEdit(stepKey)}
        />
      </View>
      {children}
    </Card>
  );
}
