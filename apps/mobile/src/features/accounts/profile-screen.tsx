import { profileRoutes } from "@ridgeboard/domain/accounts/profile-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import { SettingsGroup } from "@ridgeboard/ui/components/settings-group";
import { SettingsRow } from "@ridgeboard/ui/components/settings-row";
import { useToast } from "@ridgeboard/ui/components/toast";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../api/use-write-guard";
import { FormErrorBanner } from "../../forms/form-error-banner";
import { FormTextField } from "../../forms/form-fields";
import { SubmitButton } from "../../forms/submit-button";
import { UnsavedChangesGuard } from "../../forms/unsaved-changes-guard";
import { useApiForm } from "../../forms/use-api-form";
import { ScreenHeader } from "../../navigation/screen-header";
import { useProfile } from "../../state/use-session";
import { DeleteAccountDialog } from "./components/delete-account-dialog";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { user } = useProfile();
  const { getWriteProps } = useWriteGuard();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useApiForm(profileRoutes.updateProfile, {
    defaultValues: { displayName: user.displayName },
    toInput: (body) => ({ body }),
    onSuccess: () => toast.show({ tone: "success", message: t("accounts.profile.saved") }),
  });

  return (
    <Screen
      footer={
        <SubmitButton form={form} label={t("common.actions.save")} isDisabled={!form.isDirty} />
      }
    >
      <ScreenHeader title={t("accounts.profile.title")} />
      <FormTextField
        form={form}
        name="displayName"
        label={t("accounts.displayName")}
        hint={t("accounts.profile.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormErrorBanner form={form} />
      <SettingsGroup title={t("settings.accountGroup")}>
        <SettingsRow icon="mail" title={t("accounts.email")} description={user.email} />
        <SettingsRow
          icon="trash-2"
          tone="danger"
          title={t("accounts.deletion.action")}
          description={t("accounts.deletion.summary")}
          {...getWriteProps(() => setIsConfirmingDeletion(true))}
        />
      </SettingsGroup>
      {isConfirmingDeletion && (
        <DeleteAccountDialog onClose={() => setIsConfirmingDeletion(false)} />
      )}
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </Screen>
  );
}
