import { addDays } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { Banner } from "@ridgeboard/ui/components/banner";
import { DetailRow } from "@ridgeboard/ui/components/detail-row";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiForm } from "../../forms/use-api-form";
import { useFormat } from "../../i18n/use-format";
import { ConditionBadge } from "./components/equipment-badges";
import { ReturnDateField } from "./components/equipment-fields";
import { EquipmentLoader } from "./components/equipment-loader";
import { SignedForm } from "./components/signed-form";
import { useCloseWithToast } from "./use-close-with-toast";
import { useSignatureExport } from "./use-signature-export";

export function CheckoutScreen({ equipmentId }: { readonly equipmentId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EquipmentLoader equipmentId={equipmentId} title={t("equipment.checkout.title")}>
      {(equipment) => <CheckoutForm equipment={equipment} />}
    </EquipmentLoader>
  );
}

function CheckoutForm({ equipment }: { readonly equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canvasRef, exportSignature } = useSignatureExport();
  const closeWithToast = useCloseWithToast(t("equipment.checkout.sent"), () =>
    router.dismissTo(`/equipment/${equipment.id}`),
  );
  const form = useApiForm(equipmentRoutes.requestCheckout, {
    defaultValues: { expectedReturn: addDays(format.getToday(), 1), signature: "" },
    toInput: (body) => ({ params: { id: equipment.id }, body }),
    prepareInput: exportSignature,
    onSuccess: closeWithToast,
  });
  const otherRequestCount = equipment.openRequestCount - (equipment.ownRequestId ? 1 : 0);

  return (
    <SignedForm
      form={form}
      name="signature"
      equipment={equipment}
      canvasRef={canvasRef}
      statement={t("equipment.checkout.statement")}
      submitLabel={t("equipment.checkout.submit")}
    >
      {equipment.status !== "available" && form.errorText === null && (
        <Banner tone="warning" message={t("errors.equipment_unavailable")} />
      )}
      {otherRequestCount > 0 && (
        <Banner
          tone="accent"
          icon="users"
          message={t("equipment.checkout.othersWaiting", { count: otherRequestCount })}
        />
      )}
      <DetailRow
        label={t("equipment.fields.condition")}
        value={<ConditionBadge condition={equipment.condition} />}
      />
      <ReturnDateField form={form} name="expectedReturn" />
    </SignedForm>
  );
}
