import { signInRoutes } from "@ridgeboard/domain/accounts/sign-in-routes";
import { router } from "expo-router";

import { useApiQuery } from "../../api/use-api-query";
import { type ApiForm, useApiForm } from "../../forms/use-api-form";
import { setPendingEmail, usePendingEmail } from "./pending-email";

interface SignInController {
  readonly form: ApiForm<{ email: string; password: string }>;
  readonly isSignUpAllowed: boolean;
  readonly openPasswordReset: () => void;
}

export function useSignInController(): SignInController {
  const options = useApiQuery(signInRoutes.getSignInOptions, {});
  const form = useApiForm(signInRoutes.signIn, {
    defaultValues: { email: usePendingEmail(), password: "" },
    toInput: (body) => ({ body }),
    onSuccess: ({ challengeId }, { email }) => {
      setPendingEmail(email);
      router.push({ pathname: "/verify", params: { challengeId } });
    },
  });

  function openPasswordReset(): void {
    setPendingEmail(form.getValues("email"));
    router.navigate("/forgot-password");
  }

  return { form, isSignUpAllowed: options.data?.isSignUpAllowed ?? true, openPasswordReset };
}
