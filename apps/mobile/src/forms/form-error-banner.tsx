import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FormStatus } from "./use-schema-form";

/** The failure that belongs to no field, with Retry when the server did not reply. */
export function FormErrorBanner({ form }: { readonly form: FormStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (form.errorText === null) return null;
  const retryAction = { label: t("common.actions.retry"), onPress: form.submit };
  return (
    <Banner
      tone="danger"
      message={form.errorText}
      action={form.canRetry ? retryAction : undefined}
    />
  );
}
