import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { LayoutDirection, Uniwind } from "uniwind";

import { LabelsContext, type UiLabels } from "../internal/labels";
import { OverlayStackProvider, useHasOpenOverlay } from "../internal/overlays/overlay-stack";
import { PortalHost } from "../internal/overlays/portal";
import { ToastProvider, ToastViewport } from "../internal/overlays/toast-host";
import { DirectionContext, FontScaleContext, type Direction } from "../theme/layout";
import { useSystemFontScale } from "../theme/use-system-font-scale";

interface UiProviderProps {
  readonly theme: "system" | "light" | "dark";
  readonly direction: Direction;
  readonly labels: UiLabels;
  readonly children: ReactNode;
}

/**
 * Hosts gestures, the keyboard, overlays and toasts. On phones, dialogs and sheets render here, so
 * SafeAreaProvider and every data provider must be ancestors of this component.
 */
export function UiProvider({ theme, direction, labels, children }: UiProviderProps): ReactElement {
  const fontScale = useSystemFontScale();
  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
  // On phones LayoutDirection has no effect on layout: Yoga skips a `display: contents` view.
  const rootStyle = Platform.OS === "web" ? undefined : { flex: 1, direction };

  return (
    <GestureHandlerRootView style={rootStyle}>
      <KeyboardProvider>
        <DirectionContext value={direction}>
          <FontScaleContext value={fontScale}>
            <LabelsContext value={labels}>
              <LayoutDirection rtl={direction === "rtl"}>
                <ToastProvider>
                  <OverlayStackProvider>
                    <PortalHost>{children}</PortalHost>
                    <PageToast />
                  </OverlayStackProvider>
                </ToastProvider>
              </LayoutDirection>
            </LabelsContext>
          </FontScaleContext>
        </DirectionContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** While an overlay is open, the topmost one shows the toast instead. */
function PageToast(): ReactElement | null {
  return useHasOpenOverlay() ? null : <ToastViewport />;
}
