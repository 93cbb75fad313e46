import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { Text } from "@ridgeboard/ui/components/text";
import { useToast } from "@ridgeboard/ui/components/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteButton } from "../../../components/write-button";
import { useCountdown } from "../use-countdown";

/** A resend invalidates a code that may still be in transit. */
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  readonly challengeId: string;
  /** The current code is locked or expired, so this is the main action and has no delay. */
  readonly isRequired: boolean;
  readonly onResent: () => void;
}

export function ResendCodeButton({
  challengeId,
  isRequired,
  onResent,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const mutation = useApiMutation(signInRoutes.resendCode, {
    onSuccess: () => {
      toast.show({ tone: "success", message: t("accounts.code.resent") });
      restartCountdown();
      onResent();
    },
    onError: (error) => {
      if (hasErrorCode(error, "challenge_expired")) returnToPreviousStep();
    },
  });

  if (remainingSeconds > 0 && !isRequired) {
    return (
      <Text tone="muted" align="center" isTabular className="py-3">
        {t("accounts.code.resendCountdown", { count: remainingSeconds })}
      </Text>
    );
  }
  return (
    <WriteButton
      variant={isRequired ? "primary" : "ghost"}
      label={t("accounts.code.resend")}
      isBusy={mutation.isPending}
      onPress={() => void mutation.send({ body: { challengeId } })}
    />
  );
}

function returnToPreviousStep(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/sign-in");
}
