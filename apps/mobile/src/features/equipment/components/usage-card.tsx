import type { Usage } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Card } from "@ridgeboard/ui/components/card";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { getUsageDisplayState, USAGE_TONES } from "../equipment-presentation";
import { ConditionBadge } from "./equipment-badges";
import { RequestActions } from "./request-actions";
import { RequesterLine } from "./requester-line";
import { SignatureImage } from "./signature-image";

interface UsageCardProps {
  readonly usage: Usage;
  readonly canApprove: boolean;
}

export function UsageCard({ usage, canApprove }: UsageCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const state = getUsageDisplayState(usage, format.getToday());
  const isCheckedIn = usage.returnedBy !== null && usage.returnedBy !== usage.requesterId;

  return (
    <Card role="group" aria-label={usage.requesterName} className="gap-3">
      <RequesterLine
        usage={usage}
        trailing={<Badge tone={USAGE_TONES[state]} label={t(`equipment.usageStates.${state}`)} />}
      />
      {usage.state !== "declined" && (
        <View className="flex-row gap-3">
          <CheckoutColumn usage={usage} />
          <ReturnColumn usage={usage} />
        </View>
      )}
      {usage.state !== "requested" && (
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
      )}
      {usage.state === "requested" && canApprove && <RequestActions request={usage} />}
    </Card>
  );
}

function CheckoutColumn({ usage }: { readonly usage: Usage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { decidedAt } = usage;
  return (
    <View className="flex-1 gap-1">
      <Text variant="label">
        {t(decidedAt === null ? "equipment.signature.label" : "equipment.history.checkedOut")}
      </Text>
      {decidedAt !== null && (
        <>
          <Text variant="caption" tone="muted">
            {format.formatDateTime(decidedAt)}
          </Text>
          <ConditionBadge condition={usage.conditionOut} />
        </>
      )}
      <SignatureImage
        signatureId={usage.checkoutSignatureId}
        signerId={usage.requesterId}
        label={t("equipment.signature.checkout")}
      />
    </View>
  );
}

function ReturnColumn({ usage }: { readonly usage: Usage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { returnedAt, conditionIn, returnSignatureId } = usage;
  if (returnedAt === null || conditionIn === null || returnSignatureId === null) {
    return (
      <View className="flex-1 gap-1">
        <Text variant="label">{t("equipment.fields.dueBack")}</Text>
        <Text variant="caption" tone="muted">
          {format.formatCalendarDate(usage.expectedReturn)}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-1 gap-1">
      <Text variant="label">{t("equipment.history.returned")}</Text>
      <Text variant="caption" tone="muted">
        {format.formatDateTime(returnedAt)}
      </Text>
      <ConditionBadge condition={conditionIn} />
      <SignatureImage
        signatureId={returnSignatureId}
        signerId={usage.returnedBy}
        label={t("equipment.signature.return")}
      />
    </View>
  );
}
