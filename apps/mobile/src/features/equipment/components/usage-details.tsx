import type { EquipmentCondition, Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { describeDueDate, getUsageDisplayState, USAGE_TONES } from "../equipment-presentation";
import { ConditionBadge } from "./equipment-badges";
import { SignatureImage } from "./signature-image";

interface UsageProps {
  readonly usage: Usage;
}

export function UsageStateBadge({ usage }: UsageProps): ReactElement {
  const { t } = useTranslation();
  const state = getUsageDisplayState(usage, useFormat().getToday());
  return <Badge tone={USAGE_TONES[state]} label={t(`equipment.usageStates.${state}`)} />;
}

/** The requester's signature and, once approved, when and in what condition the tool went out. */
export function CheckoutDetails({ usage }: UsageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Handover at={usage.decidedAt} condition={usage.conditionOut}>
      <SignatureImage
        signatureId={usage.checkoutSignatureId}
        signerId={usage.requesterId}
        label={t("equipment.signature.checkout")}
      />
    </Handover>
  );
}

/** The signed return or, until there is one, the due date. */
export function ReturnDetails({ usage }: UsageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { returnedAt, conditionIn, returnSignatureId } = usage;
  if (conditionIn === null || returnSignatureId === null) {
    return (
      <Text variant="caption" tone="muted">
        {describeDueDate(t, format, usage.expectedReturn)}
      </Text>
    );
  }
  return (
    <Handover at={returnedAt} condition={conditionIn}>
      <SignatureImage
        signatureId={returnSignatureId}
        signerId={usage.returnedBy}
        label={t("equipment.signature.return")}
      />
    </Handover>
  );
}

/** Who decided and who checked the tool in, with the notes. An open request has none of these. */
export function UsageOutcome({ usage }: UsageProps): ReactElement | null {
  const { t } = useTranslation();
  if (usage.state === "requested") return null;
  const isCheckedIn = usage.returnedBy !== null && usage.returnedBy !== usage.requesterId;
  return (
    <View>
      <Text variant="caption" tone="muted">
        {t(`equipment.history.decisions.${usage.declineReason ?? "approved"}`, {
          name: usage.decidedByName ?? "",
        })}
      </Text>
      {isCheckedIn && (
        <Text variant="caption" tone="muted">
          {t("equipment.history.checkedInBy", { name: usage.returnedByName ?? "" })}
        </Text>
      )}
      {usage.notes !== "" && <Text selectable>{usage.notes}</Text>}
    </View>
  );
}

interface HandoverProps {
  readonly at: string | null;
  readonly condition: EquipmentCondition;
  /** The signature. */
  readonly children: ReactNode;
}

function Handover({ at, condition, children }: HandoverProps): ReactElement {
  const format = useFormat();
  const isWide = useIsWide();
  return (
    <View className={isWide ? "flex-row flex-wrap items-center gap-2" : "gap-1"}>
      <View className={isWide ? "w-22" : undefined}>{children}</View>
      {at !== null && (
        <View className={isWide ? "max-w-full grow basis-24 gap-1" : "gap-1"}>
          <Text variant="caption" tone="muted">
            {format.formatDateTime(at)}
          </Text>
          <ConditionBadge condition={condition} />
        </View>
      )}
    </View>
  );
}
