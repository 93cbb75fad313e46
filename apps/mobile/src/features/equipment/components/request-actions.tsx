import { addDays } from "@ridgeboard/domain/dates/calendar-date";
import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { isOverdue } from "@ridgeboard/domain/equipment/equipment-rules";
import type { CheckoutRequest } from "@ridgeboard/domain/equipment/equipment-schemas";
import { ButtonRow } from "@ridgeboard/ui/components/button-row";
import { Text } from "@ridgeboard/ui/components/text";
import { useToast } from "@ridgeboard/ui/components/toast";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteButton } from "../../../components/write-button";
import { FormDialog } from "../../../forms/form-dialog";
import { FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";
import { useFormat } from "../../../i18n/use-format";
import { useCloseWithToast } from "../use-close-with-toast";
import { ReturnDateField } from "./equipment-fields";

interface RequestDialogProps {
  readonly request: CheckoutRequest;
  readonly onClose: () => void;
}

/** Decline and Approve. Approval takes one tap, unless the requested date has passed. */
export function RequestActions({ request }: { readonly request: CheckoutRequest }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const format = useFormat();
  const [dialog, setDialog] = useState<"approve" | "decline" | null>(null);
  const closeDialog = (): void => setDialog(null);

  function reportApproval(): void {
    toast.show({
      tone: "success",
      message: t("equipment.requests.approved", { name: request.requesterName }),
    });
    closeDialog();
  }

  const approval = useApiMutation(equipmentRoutes.approveRequest, { onSuccess: reportApproval });

  function approveRequest(): void {
    if (isOverdue(request.expectedReturn, format.getToday())) setDialog("approve");
    else void approval.send({ params: { id: request.id }, body: {} });
  }

  return (
    <>
      <ButtonRow>
        <WriteButton
          variant="secondary"
          label={t("equipment.requests.decline")}
          isDisabled={approval.isPending}
          onPress={() => setDialog("decline")}
        />
        <WriteButton
          label={t("equipment.requests.approve")}
          isBusy={approval.isPending}
          onPress={approveRequest}
        />
      </ButtonRow>
      {dialog === "approve" && (
        <LateApprovalDialog request={request} onApproved={reportApproval} onClose={closeDialog} />
      )}
      {dialog === "decline" && <DeclineDialog request={request} onClose={closeDialog} />}
    </>
  );
}

function LateApprovalDialog({
  request,
  onApproved,
  onClose,
}: RequestDialogProps & { readonly onApproved: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useApiForm(equipmentRoutes.approveRequest, {
    defaultValues: { expectedReturn: addDays(format.getToday(), 1) },
    toInput: (body) => ({ params: { id: request.id }, body }),
    onSuccess: onApproved,
  });
  return (
    <FormDialog
      form={form}
      title={t("equipment.requests.lateTitle")}
      subtitle={request.equipmentName}
      submitLabel={t("equipment.requests.approve")}
      onClose={onClose}
    >
      <Text>
        {t("equipment.requests.lateMessage", {
          date: format.formatCalendarDate(request.expectedReturn),
        })}
      </Text>
      <ReturnDateField form={form} name="expectedReturn" />
    </FormDialog>
  );
}

function DeclineDialog({ request, onClose }: RequestDialogProps): ReactElement {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast(t("equipment.requests.declined"), onClose);
  const form = useApiForm(equipmentRoutes.declineRequest, {
    defaultValues: { notes: "" },
    toInput: (body) => ({ params: { id: request.id }, body }),
    onSuccess: closeWithToast,
  });
  return (
    <FormDialog
      form={form}
      title={t("equipment.requests.declineTitle", { name: request.requesterName })}
      subtitle={request.equipmentName}
      submitLabel={t("equipment.requests.decline")}
      isDestructive
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="notes"
        label={t("equipment.requests.declineNotes")}
        isMultiline
      />
    </FormDialog>
  );
}
