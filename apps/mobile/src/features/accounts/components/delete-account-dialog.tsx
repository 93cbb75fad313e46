import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Text } from "@ridgeboard/ui/components/text";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormDialog } from "../../../forms/form-dialog";
import { useApiForm } from "../../../forms/use-api-form";
import { useProfile, useSession } from "../../../state/use-session";
import { CurrentPasswordField } from "./credential-fields";

export function DeleteAccountDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { signOut } = useSession();
  const { user, companies } = useProfile();
  const isAdmin = companies.some(({ role }) => role.kind === "admin");
  const form = useApiForm(passwordRoutes.deleteAccount, {
    defaultValues: { currentPassword: "" },
    toInput: (body) => ({ body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("accounts.deletion.done") });
      return signOut();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("accounts.deletion.title")}
      subtitle={user.email}
      submitLabel={t("accounts.deletion.confirm")}
      isDestructive
      onClose={onClose}
    >
      <Text>{t("accounts.deletion.consequence")}</Text>
      {isAdmin && <Banner tone="warning" message={t("accounts.deletion.adminConsequence")} />}
      <CurrentPasswordField
        form={form}
        name="currentPassword"
        label={t("accounts.currentPassword")}
      />
    </FormDialog>
  );
}
