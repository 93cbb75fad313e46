import { getTextDirection } from "@ridgeboard/locales/text-direction";
import { UiProvider } from "@ridgeboard/ui/components/ui-provider";
import { useAppFonts } from "@ridgeboard/ui/theme";
import { QueryClientProvider } from "@tanstack/react-query";
import { LocaleProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";

import { useServices } from "../state/services-context";
import { usePreferences } from "../state/use-preferences";
import { useSessionState } from "../state/use-session";
import { RootStack } from "./root-stack";

export function RootLayout(): ReactElement | null {
  const services = useServices();
  const { t } = useTranslation(undefined, { i18n: services.i18n });
  const { locale, theme } = usePreferences();
  const queryClient = useSessionState((state) => state.scope.queryClient);
  const isRestored = useSessionState((state) => state.isRestored);
  const areFontsReady = useAppFonts();
  const direction = getTextDirection(locale);

  useEffect(() => {
    void services.restore();
    return services.start();
  }, [services]);

  useEffect(() => {
    if (areFontsReady && isRestored) SplashScreen.hide();
  }, [areFontsReady, isRestored]);

  if (!areFontsReady) return null;
  // The data providers sit above UiProvider, because dialogs and sheets render in its overlay host.
  return (
    <I18nextProvider i18n={services.i18n}>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider direction={direction}>
          <UiProvider
            theme={theme}
            direction={direction}
            labels={t("common.actions", { returnObjects: true })}
          >
            <RootStack />
          </UiProvider>
        </LocaleProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
