import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { CompanyFields, suggestCompanyFields } from "../../components/company-fields";
import { FormErrorBanner } from "../../forms/form-error-banner";
import { FormTextField } from "../../forms/form-fields";
import { SubmitButton } from "../../forms/submit-button";
import { UnsavedChangesGuard } from "../../forms/unsaved-changes-guard";
import { useApiForm } from "../../forms/use-api-form";
import { usePreferences } from "../../state/use-preferences";
import { EmailField, NewPasswordField } from "./components/credential-fields";
import { SignedOutFrame } from "./components/signed-out-frame";
import { setPendingEmail } from "./pending-email";

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const form = useApiForm(signInRoutes.register, {
    defaultValues: {
      displayName: "",
      email: "",
      password: "",
      companyName: "",
      ...suggestCompanyFields(),
    },
    toInput: (values) => ({ body: { ...values, locale } }),
    onSuccess: ({ challengeId }, { email }) => {
      setPendingEmail(email);
      router.push({ pathname: "/verify", params: { challengeId } });
    },
  });

  return (
    <SignedOutFrame title={t("accounts.register.title")}>
      <Text tone="muted">{t("accounts.register.introduction")}</Text>
      <View className="gap-4">
        <Text variant="title">{t("accounts.register.accountSection")}</Text>
        <FormTextField
          form={form}
          name="displayName"
          nextField="email"
          label={t("accounts.displayName")}
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField
          form={form}
          name="email"
          nextField="password"
          hint={t("accounts.register.emailHint")}
        />
        <NewPasswordField
          form={form}
          name="password"
          nextField="companyName"
          label={t("accounts.password")}
        />
      </View>
      <View className="gap-4">
        <Text variant="title">{t("accounts.register.companySection")}</Text>
        <FormTextField
          form={form}
          name="companyName"
          label={t("people.companies.name")}
          autoCapitalize="words"
          onSubmitEditing={Keyboard.dismiss}
        />
        <CompanyFields form={form} />
      </View>
      <FormErrorBanner form={form} />
      <SubmitButton form={form} label={t("accounts.register.title")} />
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </SignedOutFrame>
  );
}
