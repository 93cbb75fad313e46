import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import type { Tokens } from "@ridgeboard/domain/accounts/token-routes";
import { modelName } from "expo-device";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { getErrorText } from "../../i18n/error-text";
import { useSession } from "../../state/use-session";
import { setPendingEmail } from "./pending-email";

interface SignInAttempt {
  readonly tokens: Tokens;
  /** null while the attempt is in flight. */
  readonly errorText: string | null;
}

export function useVerifyController(challengeId: string): ApiForm<{ code: string }> {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [attempt, setAttempt] = useState<SignInAttempt | null>(null);

  function startSession(tokens: Tokens): void {
    setAttempt({ tokens, errorText: null });
    signIn(tokens).then(
      () => setPendingEmail(""),
      (error: unknown) => setAttempt({ tokens, errorText: getErrorText(t, error) }),
    );
  }

  const form = useApiForm(signInRoutes.verifyCode, {
    defaultValues: { code: "" },
    toInput: ({ code }) => ({ body: { challengeId, code, deviceName: modelName ?? undefined } }),
    onSuccess: startSession,
  });
  if (attempt === null) return form;

  // The code has been consumed, so a retry reuses its tokens instead of sending it again.
  return {
    ...form,
    submit: () => startSession(attempt.tokens),
    isSubmitting: attempt.errorText === null,
    errorText: attempt.errorText,
    canRetry: true,
  };
}
