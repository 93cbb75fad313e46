import { CODE_LENGTHS } from "@ridgeboard/domain/accounts/code-rules";
import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiForm } from "../../forms/use-api-form";
import { CodeField } from "./components/code-field";
import { CodeFormActions } from "./components/code-form-actions";
import { NewPasswordField } from "./components/credential-fields";
import { SignedOutPage } from "./components/signed-out-page";
import { usePendingEmail } from "./pending-email";

export function ResetPasswordScreen({
  challengeId,
}: {
  readonly challengeId: string;
}): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const email = usePendingEmail() || t("accounts.code.yourEmail");
  const form = useApiForm(passwordRoutes.resetPassword, {
    defaultValues: { code: "", newPassword: "" },
    toInput: (values) => ({ body: { challengeId, ...values } }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("accounts.reset.done") });
      // Replacing the sign-in screen discards the old password that was typed into it.
      if (router.canDismiss()) router.dismissAll();
      router.replace("/sign-in");
    },
  });

  return (
    <SignedOutPage
      title={t("accounts.reset.title")}
      icon="mail"
      introduction={t("accounts.reset.sent", { email })}
    >
      <CodeField
        form={form}
        name="code"
        length={CODE_LENGTHS.password_reset}
        onComplete={() => form.setFocus("newPassword")}
      />
      <NewPasswordField form={form} name="newPassword" label={t("accounts.newPassword")} />
      <CodeFormActions
        form={form}
        challengeId={challengeId}
        submitLabel={t("accounts.reset.submit")}
      />
    </SignedOutPage>
  );
}
