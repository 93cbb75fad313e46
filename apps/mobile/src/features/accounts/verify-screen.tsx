import { CODE_LENGTHS } from "@ridgeboard/domain/accounts/code-rules";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CodeField } from "./components/code-field";
import { CodeFormActions } from "./components/code-form-actions";
import { SignedOutPage } from "./components/signed-out-page";
import { usePendingEmail } from "./pending-email";
import { useVerifyController } from "./use-verify-controller";

export function VerifyScreen({ challengeId }: { readonly challengeId: string }): ReactElement {
  const { t } = useTranslation();
  const email = usePendingEmail() || t("accounts.code.yourEmail");
  const form = useVerifyController(challengeId);

  return (
    <SignedOutPage
      title={t("accounts.code.title")}
      icon="mail"
      introduction={t("accounts.code.sent", { email })}
    >
      <CodeField form={form} name="code" length={CODE_LENGTHS.sign_in} onComplete={form.submit} />
      <CodeFormActions
        form={form}
        challengeId={challengeId}
        submitLabel={t("accounts.code.verify")}
      />
    </SignedOutPage>
  );
}
