import { isFailure } from "@ridgeboard/domain/qc/qc-rules";
import type { QcResult, QcReview } from "@ridgeboard/domain/qc/qc-schemas";
import { QC_DECISION_TONES, QC_OUTCOME_TONES } from "@ridgeboard/domain/qc/qc-tones";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Button } from "@ridgeboard/ui/components/button";
import { Card } from "@ridgeboard/ui/components/card";
import { Divider } from "@ridgeboard/ui/components/divider";
import { SplitRow } from "@ridgeboard/ui/components/split-row";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { OUTCOME_ICONS } from "../qc-presentation";
import { ResultDetails } from "./result-details";

/** A past review. Only its failed results show until it is expanded. */
export function ReviewCard({ review }: { readonly review: QcReview }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { decision, reviewerName, at, notes, results } = review;
  const visibleResults = isExpanded ? results : results.filter(isFailure);
  const decisionLabel = t(`qc.decisions.${decision}`);

  return (
    <Card role="group" aria-label={decisionLabel} className="gap-3">
      <SplitRow trailing={<Badge tone={QC_DECISION_TONES[decision]} label={decisionLabel} />}>
        <Avatar name={reviewerName} />
        <View className="flex-1">
          <Text variant="rowTitle">{reviewerName}</Text>
          <Text variant="caption" tone="muted">
            {formatDateTime(at)}
          </Text>
        </View>
      </SplitRow>
      {notes !== "" && <Text selectable>{notes}</Text>}
      {visibleResults.map((result) => (
        <ResultRow key={result.id} result={result} />
      ))}
      {visibleResults.length < results.length && (
        <Button
          variant="secondary"
          icon="chevron-down"
          label={t("qc.history.showAllItems", { total: results.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function ResultRow({ result }: { readonly result: QcResult }): ReactElement {
  const { t } = useTranslation();
  const { title, outcome } = result;
  return (
    <View role="group" aria-label={title} className="gap-3">
      <Divider />
      <SplitRow
        trailing={
          <Badge
            icon={OUTCOME_ICONS[outcome]}
            tone={QC_OUTCOME_TONES[outcome]}
            label={t(`qc.outcomes.${outcome}`)}
          />
        }
      >
        <Text variant="strong">{title}</Text>
      </SplitRow>
      <ResultDetails result={result} />
    </View>
  );
}
