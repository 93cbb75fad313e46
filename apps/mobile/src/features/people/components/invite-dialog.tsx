import { invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { FormDialog } from "../../../forms/form-dialog";
import { FormSelectField, FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";
import { listLanguageOptions } from "../../../i18n/language-options";
import { usePreferences } from "../../../state/use-preferences";
import { RoleField } from "./role-field";

interface InviteDialogProps {
  readonly onSent: () => void;
  readonly onClose: () => void;
}

export function InviteDialog({ onSent, onClose }: InviteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const toast = useToast();
  const form = useApiForm(invitationRoutes.createInvitation, {
    defaultValues: { email: "", roleId: "", locale },
    toInput: (body) => ({ body }),
    onSuccess: ({ email }) => {
      toast.show({ tone: "success", message: t("people.invitations.sent", { email }) });
      onClose();
      onSent();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("people.invitations.invite")}
      subtitle={t("people.invitations.subtitle")}
      submitLabel={t("people.invitations.send")}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="email"
        label={t("accounts.email")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        isLtr
        onSubmitEditing={Keyboard.dismiss}
      />
      <RoleField form={form} name="roleId" />
      <FormSelectField
        form={form}
        name="locale"
        label={t("people.invitations.language")}
        options={listLanguageOptions(t)}
      />
    </FormDialog>
  );
}
