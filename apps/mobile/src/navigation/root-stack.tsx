import { useIsDark, useThemeColors } from "@ridgeboard/ui/theme";
import { DefaultTheme, Stack, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { OwnJobsPrefetcher } from "../features/jobs/own-jobs-prefetcher";
import { PushListener } from "../features/notifications/push-listener";
import { useLayoutDirection } from "../i18n/use-layout-direction";
import { useSessionState } from "../state/use-session";
import { CrashScreen } from "./crash-screen";
import { OverlayScope } from "./overlay-scope";
import { RouteGuard } from "./route-guard";
import { useStackOptions } from "./use-stack-options";

export function RootStack(): ReactElement {
  useLayoutDirection();
  const colors = useThemeColors();
  const isDark = useIsDark();
  const hasCompany = useSessionState((state) => state.company !== null);
  const getStackOptions = useStackOptions(
    (routeName) => routeName.includes("sign-in") || (routeName === "companies" && !hasCompany),
  );
  const theme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.page,
      card: colors.page,
      text: colors.foreground,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={(entry) => ({ ...getStackOptions(entry), headerShown: false })}
        screenLayout={({ route, children }) => (
          <RouteGuard routeName={route.name}>
            <OverlayScope>{children}</OverlayScope>
          </RouteGuard>
        )}
        unstable_screenErrorBoundary={CrashScreen}
      />
      <OwnJobsPrefetcher />
      <PushListener />
      <StatusBar style={isDark ? "light" : "dark"} />
    </ThemeProvider>
  );
}
