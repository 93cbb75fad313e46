import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Logo } from "@ridgeboard/ui/components/logo";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Spinner } from "@ridgeboard/ui/components/spinner";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isRetryableError } from "../../api/network-error";
import { getErrorText } from "../../i18n/error-text";
import { ScreenHeader } from "../../navigation/screen-header";
import { useSession } from "../../state/use-session";
import { OVERVIEW_PATH, useWebLinkController } from "./use-web-link-controller";

export function WebLinkScreen({ token }: { readonly token: string }): ReactElement {
  const { t } = useTranslation();
  const { error, retry } = useWebLinkController(token);

  return (
    <Screen width="narrow" hasHeader={false}>
      <ScreenHeader title={t("accounts.webLink.title")} isHidden />
      {error ? (
        <RedemptionFailure error={error} onRetry={retry} />
      ) : (
        <View className="grow items-center justify-center gap-4">
          <Logo size={72} />
          <Text tone="muted">{t("accounts.webLink.signingIn")}</Text>
          <Spinner />
        </View>
      )}
    </Screen>
  );
}

interface RedemptionFailureProps {
  readonly error: Error;
  readonly onRetry: () => void;
}

function RedemptionFailure({ error, onRetry }: RedemptionFailureProps): ReactElement {
  const { t } = useTranslation();
  const { profile, setReturnPath } = useSession();

  function continueToOverview(): void {
    setReturnPath(OVERVIEW_PATH);
    router.replace("/");
  }

  if (isRetryableError(error)) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t("accounts.webLink.failedTitle")}
        message={getErrorText(t, error)}
        action={{ label: t("common.actions.retry"), onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      icon="clock"
      tone="warning"
      title={t("common.states.linkExpiredTitle")}
      message={t("accounts.webLink.expiredMessage")}
      action={{
        label: profile
          ? t("accounts.webLink.continueAs", { name: profile.user.displayName })
          : t("accounts.signIn.title"),
        onPress: continueToOverview,
      }}
    />
  );
}
