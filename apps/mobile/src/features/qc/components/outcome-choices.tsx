import { QC_OUTCOMES, type QcOutcome } from "@ridgeboard/domain/qc/qc-schemas";
import { QC_OUTCOME_TONES } from "@ridgeboard/domain/qc/qc-tones";
import { Icon } from "@ridgeboard/ui/components/icon";
import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OUTCOME_ICONS } from "../qc-presentation";

const UNSELECTED_CLASSES = "border-border bg-surface web:hover:border-control";
const SELECTED_CLASSES: Readonly<Record<QcOutcome, string>> = {
  pass: "border-success-text bg-success-tint",
  fail: "border-danger-text bg-danger-tint",
  not_applicable: "border-foreground bg-pressed",
};

interface OutcomeChoicesProps {
  /** The name of the group for screen readers. */
  readonly label: string;
  readonly value: QcOutcome | undefined;
  readonly onChange: (outcome: QcOutcome) => void;
}

export function OutcomeChoices({ label, value, onChange }: OutcomeChoicesProps): ReactElement {
  const { t } = useTranslation();

  function renderChoice(outcome: QcOutcome): ReactElement {
    const isSelected = outcome === value;
    const textTone = isSelected ? QC_OUTCOME_TONES[outcome] : "neutral";
    const stateClasses = isSelected ? SELECTED_CLASSES[outcome] : UNSELECTED_CLASSES;
    return (
      <Pressable
        key={outcome}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(outcome)}
        className={`min-h-14 flex-1 items-center justify-center rounded-xl border-2 p-1 ${stateClasses}`}
      >
        <Icon name={OUTCOME_ICONS[outcome]} size={18} tone={textTone} />
        <Text variant="strong" tone={textTone} align="center">
          {t(`qc.outcomes.${outcome}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {QC_OUTCOMES.map(renderChoice)}
    </View>
  );
}
