import { Overlay, OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { ENTER_DURATION_MS, EXIT_DURATION_MS } from "../motion";
import { useHasOpenOverlay } from "./overlay-stack";
import type { PortalProps } from "./portal-props";

export function PortalHost({ children }: { readonly children: ReactNode }): ReactElement {
  const hasOpenOverlay = useHasOpenOverlay();
  return (
    <OverlayProvider>
      <View aria-hidden={hasOpenOverlay} collapsable={false} className="flex-1">
        {children}
      </View>
    </OverlayProvider>
  );
}

/** Renders above the app. React Native's Modal is unsuitable: iOS cannot present two siblings. */
export function Portal({ label, isTopmost, onRequestClose, children }: PortalProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay isOpen isKeyboardDismissable={isTopmost} onRequestClose={onRequestClose}>
      <Animated.View
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onRequestClose}
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        exiting={FadeOut.duration(EXIT_DURATION_MS)}
        className="flex-1"
      >
        {children}
      </Animated.View>
    </Overlay>
  );
}
