import { useContext, type ReactElement, type ReactNode } from "react";
import { Pressable } from "react-native";

import { OverlayVisibilityContext } from "../../components/overlay-visibility";
import { OverlayKindContext, useOverlayStackEntry, type OverlayKind } from "./overlay-stack";
import { Portal } from "./portal";
import { ToastViewport } from "./toast-host";

interface OverlayProps {
  readonly kind: OverlayKind;
  readonly label: string;
  readonly onRequestClose: () => void;
  readonly onBackdropPress: () => void;
  readonly children: ReactNode;
}

/** The modal layer under a dialog or a sheet. The topmost one also shows the toast. */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useContext(OverlayVisibilityContext) ? <VisibleOverlay {...props} /> : null;
}

function VisibleOverlay({
  kind,
  label,
  onRequestClose,
  onBackdropPress,
  children,
}: OverlayProps): ReactElement {
  const { isTopmost } = useOverlayStackEntry();

  return (
    <Portal label={label} isTopmost={isTopmost} onRequestClose={onRequestClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onBackdropPress}
        className="absolute inset-0 bg-backdrop web:cursor-default web:outline-none"
      />
      <OverlayKindContext value={kind}>{children}</OverlayKindContext>
      {isTopmost && <ToastViewport />}
    </Portal>
  );
}
