import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { Overlay } from "../internal/overlays/overlay";
import { OverlayHeader, type OverlayHeaderProps } from "../internal/overlays/overlay-header";
import { SCROLL_PROPS } from "../internal/scroll-props";
import { ButtonRow } from "./button-row";

const getPanelClasses = tva({
  base: "w-full shrink overflow-hidden rounded-2xl border border-border bg-card",
  variants: { size: { medium: "max-w-lg", large: "max-w-3xl" }, hasToolbar: { true: "h-160" } },
});

const styles = StyleSheet.create({
  keyboardArea: { flex: 1 },
  safeArea: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 16,
  },
});

export interface DialogProps extends OverlayHeaderProps {
  /** Defaults to true, for an overlay that is mounted only while it is open. */
  readonly isOpen?: boolean;
  readonly size?: "medium" | "large";
  /** Buttons pinned under the body, the main one last. */
  readonly footer?: ReactNode;
  /**
   * The scrolling body, 16 apart. On phones it renders under UiProvider and cannot read contexts
   * that are provided below that, such as the route's parameters: pass those in as props.
   */
  readonly children?: ReactNode;
}

export function Dialog({
  isOpen = true,
  size = "medium",
  footer,
  children,
  ...headerProps
}: DialogProps): ReactElement | null {
  if (!isOpen) return null;

  function requestClose(): void {
    if (!headerProps.isBusy) headerProps.onClose();
  }

  // A dialog with a footer holds a form or a question, which a stray press must not discard.
  const handleBackdropPress = footer ? () => Keyboard.dismiss() : requestClose;

  return (
    <Overlay
      kind="dialog"
      label={headerProps.title}
      onRequestClose={requestClose}
      onBackdropPress={handleBackdropPress}
    >
      <KeyboardAvoidingView pointerEvents="box-none" behavior="padding" style={styles.keyboardArea}>
        <SafeAreaView pointerEvents="box-none" style={styles.safeArea}>
          <View className={getPanelClasses({ size, hasToolbar: Boolean(headerProps.toolbar) })}>
            <OverlayHeader {...headerProps} />
            <ScrollView
              {...SCROLL_PROPS}
              alwaysBounceVertical={false}
              contentContainerClassName="gap-4 px-4 pb-4 pt-1"
            >
              {children}
            </ScrollView>
            {footer ? (
              <View className="border-t border-border px-4 py-3">
                <ButtonRow>{footer}</ButtonRow>
              </View>
            ) : null}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
