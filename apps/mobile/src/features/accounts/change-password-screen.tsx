import { passwordRoutes } from "@ridgeboard/domain/accounts/password-routes";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormErrorBanner } from "../../forms/form-error-banner";
import { SubmitButton } from "../../forms/submit-button";
import { useApiForm } from "../../forms/use-api-form";
import { ScreenHeader } from "../../navigation/screen-header";
import { CurrentPasswordField, NewPasswordField } from "./components/credential-fields";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useApiForm(passwordRoutes.changePassword, {
    defaultValues: { currentPassword: "", newPassword: "" },
    toInput: (body) => ({ body }),
    onSuccess: () => {
      toast.show({ tone: "success", message: t("accounts.changePassword.done") });
      router.dismissTo("/settings");
    },
  });

  return (
    <Screen footer={<SubmitButton form={form} label={t("accounts.changePassword.title")} />}>
      <ScreenHeader title={t("accounts.changePassword.title")} />
      <Text tone="muted">{t("accounts.changePassword.introduction")}</Text>
      <View className="gap-4">
        <CurrentPasswordField
          form={form}
          name="currentPassword"
          nextField="newPassword"
          label={t("accounts.currentPassword")}
        />
        <NewPasswordField form={form} name="newPassword" label={t("accounts.newPassword")} />
      </View>
      <FormErrorBanner form={form} />
    </Screen>
  );
}
