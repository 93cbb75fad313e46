import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isRetryableError } from "../api/network-error";
import { getErrorText } from "../i18n/error-text";

interface ErrorBannerProps {
  readonly error: Error | null;
  /** Offered only when repeating the request can help. */
  readonly onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (error === null) return null;
  const canRetry = onRetry !== undefined && isRetryableError(error);
  return (
    <Banner
      tone="danger"
      message={getErrorText(t, error)}
      action={canRetry ? { label: t("common.actions.retry"), onPress: onRetry } : undefined}
    />
  );
}
