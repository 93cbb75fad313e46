import { getTextDirection } from "@ridgeboard/locales/text-direction";
import { UiProvider } from "@ridgeboard/ui/components/ui-provider";
import { QueryClientProvider } from "@tanstack/react-query";
import { LocaleProvider } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";

import { UploadQueueProvider } from "../features/documents/uploads/upload-queue-provider";
import { useServices } from "../state/services-context";
import { usePreferences } from "../state/use-preferences";
import { useSessionState } from "../state/use-session";

/** The data providers sit above UiProvider, because dialogs and sheets render in its overlay host. */
export function AppProviders({ children }: { readonly children: ReactNode }): ReactElement {
  const { i18n } = useServices();
  const { t } = useTranslation(undefined, { i18n });
  const { locale, theme } = usePreferences();
  const queryClient = useSessionState((state) => state.scope.queryClient);
  const direction = getTextDirection(locale);
  const labels = t("common.actions", { returnObjects: true });

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <UploadQueueProvider>
          <LocaleProvider direction={direction}>
            <UiProvider theme={theme} direction={direction} labels={labels}>
              {children}
            </UiProvider>
          </LocaleProvider>
        </UploadQueueProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
