import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { Divider } from "@ridgeboard/ui/components/divider";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormErrorBanner } from "../../forms/form-error-banner";
import { SubmitButton } from "../../forms/submit-button";
import { useSession } from "../../state/use-session";
import { BrandMark } from "./components/brand-mark";
import { CurrentPasswordField, EmailField } from "./components/credential-fields";
import { LanguageSwitch } from "./components/language-switch";
import { SignedOutFrame } from "./components/signed-out-frame";
import { useSignInController } from "./use-sign-in-controller";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { signOutReason } = useSession();
  const { form, isSignUpAllowed, openPasswordReset } = useSignInController();

  return (
    <SignedOutFrame title={t("accounts.signIn.title")} isStartScreen>
      {!isWide && (
        <View className="gap-1">
          <LanguageSwitch />
          <BrandMark />
        </View>
      )}
      {signOutReason && (
        <Banner tone="warning" message={t(`accounts.signIn.signOutReasons.${signOutReason}`)} />
      )}
      <View className="gap-4">
        <EmailField form={form} name="email" nextField="password" />
        <CurrentPasswordField form={form} name="password" label={t("accounts.password")} />
        <FormErrorBanner form={form} />
      </View>
      <View className="gap-2">
        <SubmitButton form={form} label={t("accounts.signIn.title")} />
        <Button
          variant="ghost"
          label={t("accounts.signIn.forgotPassword")}
          onPress={openPasswordReset}
        />
        <Divider />
      </View>
      <View className="gap-2">
        {isSignUpAllowed && (
          <>
            <Text variant="strong" align="center">
              {t("accounts.signIn.newCompany")}
            </Text>
            <Button
              variant="secondary"
              label={t("accounts.register.title")}
              onPress={() => router.navigate("/register")}
            />
          </>
        )}
        <Text variant="caption" tone="muted" align="center">
          {t("accounts.signIn.invitationHint")}
        </Text>
      </View>
    </SignedOutFrame>
  );
}
