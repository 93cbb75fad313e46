import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Button } from "@ridgeboard/ui/components/button";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Section } from "@ridgeboard/ui/components/section";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormErrorBanner } from "../../../forms/form-error-banner";
import { UnsavedChangesGuard } from "../../../forms/unsaved-changes-guard";
import { useFormat } from "../../../i18n/use-format";
import { MaterialLine } from "../../inventory";
import type { DraftLine } from "../draft-lines";
import { findLine } from "../job-lines";
import type { DraftLines } from "../use-draft-lines";
import { JobMaterialPicker } from "./job-material-picker";

interface DraftPageProps {
  readonly job: Job;
  readonly draft: DraftLines;
  readonly requiresStock?: boolean;
  readonly costLabel: string;
  readonly cost: string | null;
  /** A banner pinned above the buttons, in place of the form's own error. */
  readonly notice?: ReactElement;
  readonly buttons: ReactNode;
  /** A further button under "Add material". */
  readonly listAction?: ReactNode;
  /** Shown above the lines. */
  readonly children: ReactNode;
}

/** The page of a load or a plan: editable lines, a way to add more, and their cost. */
export function DraftPage({
  job,
  draft,
  requiresStock,
  costLabel,
  cost,
  notice,
  buttons,
  listAction,
  children,
}: DraftPageProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const { form, fields, lines } = draft;

  function describeLine({ warehouseName, availableQuantity, unit }: DraftLine): string {
    if (availableQuantity === null) return warehouseName;
    const quantity = formatQuantity(availableQuantity, unit);
    return t("movements.line.available", { warehouseName, quantity });
  }

  const footer = (
    <>
      <View className="w-full gap-2">
        {notice ?? <FormErrorBanner form={form} />}
        {lines.length > 0 && cost !== null && (
          <DetailRow label={costLabel} value={formatMoney(cost)} />
        )}
      </View>
      {buttons}
    </>
  );

  return (
    <>
      <Screen footer={(buttons || notice) && footer}>
        <Section title={job.title}>
          {children}
          {fields.map((field, index) => (
            <MaterialLine
              key={field.id}
              form={form}
              name={`lines.${index}.quantity`}
              material={{ name: field.materialName, unit: field.unit }}
              description={describeLine(findLine(lines, field) ?? field)}
              onRemove={() => draft.removeLine(index)}
            />
          ))}
          <Button
            variant="secondary"
            icon="plus"
            label={t("movements.addMaterial")}
            isDisabled={form.isSubmitting}
            onPress={() => setIsPicking(true)}
          />
          {listAction}
        </Section>
      </Screen>
      <JobMaterialPicker
        job={job}
        isOpen={isPicking}
        title={t("movements.addMaterial")}
        currentLines={fields}
        requiresStock={requiresStock}
        addedLines={fields}
        onSelect={(line) => draft.addLines([line])}
        onClose={() => setIsPicking(false)}
      />
      <UnsavedChangesGuard isDirty={form.isDirty && !form.isSubmitting} />
    </>
  );
}
