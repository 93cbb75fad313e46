import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormErrorBanner } from "../../forms/form-error-banner";
import { SubmitButton } from "../../forms/submit-button";
import { useApiForm } from "../../forms/use-api-form";
import { EmailField } from "./components/credential-fields";
import { SignedOutPage } from "./components/signed-out-page";
import { setPendingEmail, usePendingEmail } from "./pending-email";

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(passwordRoutes.requestPasswordReset, {
    defaultValues: { email: usePendingEmail() },
    toInput: (body) => ({ body }),
    onSuccess: ({ challengeId }, { email }) => {
      setPendingEmail(email);
      router.push({ pathname: "/reset-password", params: { challengeId } });
    },
  });

  return (
    <SignedOutPage
      title={t("accounts.reset.title")}
      icon="key"
      introduction={t("accounts.reset.introduction")}
    >
      <EmailField form={form} name="email" autoFocus />
      <FormErrorBanner form={form} />
      <SubmitButton form={form} label={t("accounts.reset.sendCode")} />
    </SignedOutPage>
  );
}
