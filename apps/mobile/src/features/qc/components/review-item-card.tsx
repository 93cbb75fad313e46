import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { isFailure } from "@ridgeboard/domain/qc/qc-rules";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Card } from "@ridgeboard/ui/components/card";
import { Field } from "@ridgeboard/ui/components/field";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { SplitRow } from "@ridgeboard/ui/components/split-row";
import { Text } from "@ridgeboard/ui/components/text";
import { TextField } from "@ridgeboard/ui/components/text-field";
import { useIsWide } from "@ridgeboard/ui/theme";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoField } from "../../documents";
import { buildResult, type ResultValues, type ReviewRow } from "../review-form";
import type { ResultError } from "../use-result-error";
import { buildResultGroupKey, useHasUnsentPhotos } from "../use-unsent-photos";
import { OutcomeChoices } from "./outcome-choices";
import { ResultDetails } from "./result-details";

interface ReviewItemCardProps {
  readonly job: Job;
  readonly row: ReviewRow;
  readonly error: ResultError | undefined;
  readonly onChange: (result: ResultValues) => void;
}

export function ReviewItemCard({ job, row, error, onChange }: ReviewItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { itemId, title, previousFailure, result } = row;
  const groupKey = buildResultGroupKey(itemId);
  const hasUnsentPhotos = useHasUnsentPhotos(job.id, [groupKey]);
  const [isExpanded, setIsExpanded] = useState(false);
  const showsDetails =
    isExpanded || hasUnsentPhotos || (result !== undefined && needsDetails(result));
  // An earlier failure is read before the item is marked, so its choices stay below it.
  const isSingleRow = useIsWide() && !previousFailure;
  const choices = (
    <OutcomeChoices
      label={title}
      value={result?.outcome}
      onChange={(outcome) => onChange(buildResult(row, outcome))}
    />
  );

  return (
    <Card role="group" aria-label={title} className={isSingleRow ? "py-3" : "pt-3"}>
      <SplitRow
        trailing={
          <>
            {!showsDetails && (
              <IconButton
                icon="edit-3"
                tone="accent"
                label={t("qc.addDetails")}
                isDisabled={result === undefined}
                onPress={() => setIsExpanded(true)}
              />
            )}
            {isSingleRow && <View className="w-80">{choices}</View>}
          </>
        }
      >
        <View className="min-h-12 flex-1 justify-center">
          <Text variant="rowTitle">{title}</Text>
        </View>
      </SplitRow>
      {previousFailure?.fix === null && <Badge tone="warning" label={t("qc.punchList.notFixed")} />}
      {previousFailure && <ResultDetails result={previousFailure} />}
      {!isSingleRow && choices}
      {result && (
        // PhotoField stays mounted while hidden, to receive uploads that finished on another screen.
        <View className={showsDetails ? "gap-3 pt-2" : "hidden"}>
          <TextField
            label={t("qc.finding")}
            isMultiline
            value={result.note}
            error={error?.field === "note" ? error.message : undefined}
            onChangeText={(note) => onChange({ ...result, note })}
          />
          <Field
            label={t("qc.photos")}
            error={error?.field === "photoIds" ? error.message : undefined}
          >
            <PhotoField
              job={job}
              groupKey={groupKey}
              photoIds={result.photoIds}
              onChange={(photoIds) => onChange({ ...result, photoIds })}
            />
          </Field>
        </View>
      )}
    </Card>
  );
}

function needsDetails(result: ResultValues): boolean {
  return isFailure(result) || result.note !== "" || result.photoIds.length > 0;
}
