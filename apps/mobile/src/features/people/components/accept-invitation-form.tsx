import {
  type InvitationAcceptance,
  type InvitationPreview,
  invitationRoutes,
} from "@ridgeboard/domain/people/invitation-routes";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { Icon } from "@ridgeboard/ui/components/icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormErrorBanner } from "../../../forms/form-error-banner";
import { FormTextField } from "../../../forms/form-fields";
import { SubmitButton } from "../../../forms/submit-button";
import { useApiForm } from "../../../forms/use-api-form";
import { usePreferences } from "../../../state/use-preferences";
import { useSession } from "../../../state/use-session";
import { NewPasswordField } from "../../accounts";

interface AcceptInvitationFormProps {
  readonly token: string;
  readonly invitation: InvitationPreview;
  readonly onAccepted: (acceptance: InvitationAcceptance) => Promise<void>;
}

export function AcceptInvitationForm({
  token,
  invitation,
  onAccepted,
}: AcceptInvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { profile, signOut } = useSession();
  const { email, hasAccount } = invitation;
  const form = useApiForm(invitationRoutes.acceptInvitation, {
    defaultValues: { email, displayName: "", password: "" },
    toInput: ({ displayName, password }) => ({
      body: hasAccount ? { token } : { token, displayName, password, locale },
    }),
    onSuccess: onAccepted,
  });

  if (profile && profile.user.email !== email) {
    return (
      <>
        <Banner
          tone="warning"
          message={t("people.accept.otherAccount", { email: profile.user.email })}
        />
        <Button label={t("settings.signOut")} onPress={() => void signOut()} />
      </>
    );
  }

  return (
    <>
      <View className="gap-4">
        <FormTextField
          form={form}
          name="email"
          label={t("accounts.email")}
          autoComplete="username"
          isLtr
          readOnly
          trailing={
            <View className="w-12 items-center">
              <Icon name="lock" tone="muted" />
            </View>
          }
        />
        {!hasAccount && (
          <>
            <FormTextField
              form={form}
              name="displayName"
              nextField="password"
              label={t("accounts.displayName")}
              autoComplete="name"
              autoCapitalize="words"
            />
            <NewPasswordField form={form} name="password" label={t("people.accept.password")} />
          </>
        )}
      </View>
      <FormErrorBanner form={form} />
      <SubmitButton form={form} label={t("people.accept.submit")} />
    </>
  );
}
