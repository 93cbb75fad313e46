import { createContext, useContext, useState, type ReactElement, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import {
  SafeAreaProvider,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { ButtonRow } from "../components/button-row";
import { Divider } from "../components/divider";
import { useIsWide } from "../theme/layout";

export const PAGE_WIDTH_CLASSES = {
  narrow: "w-full max-w-md self-center px-4",
  readable: "w-full max-w-3xl self-center px-4",
  full: "w-full px-4",
};

export type PageWidth = keyof typeof PAGE_WIDTH_CLASSES;

const FooterHeightContext = createContext(0);

interface PageFrameProps {
  readonly width: PageWidth;
  readonly hasHeader?: boolean;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/**
 * A page's background, safe area and pinned footer. Its own SafeAreaProvider reports only the bars
 * that overlap this page: the tab bar does on iOS, and does not on Android.
 */
export function PageFrame(props: PageFrameProps): ReactElement {
  const outerFrame = useSafeAreaFrame();
  return (
    <SafeAreaProvider>
      <PageLayout {...props} windowBottom={outerFrame.y + outerFrame.height} />
    </SafeAreaProvider>
  );
}

export function useFooterHeight(): number {
  return useContext(FooterHeightContext);
}

/** Ends scrolling content above the home bar. iOS scroll views inset their content themselves. */
export function PageBottomSpacer(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const hasFooter = useFooterHeight() > 0;
  return hasFooter || Platform.OS === "ios" ? null : <View style={{ height: insets.bottom }} />;
}

function PageLayout({
  width,
  hasHeader = true,
  footer,
  windowBottom,
  children,
}: PageFrameProps & { readonly windowBottom: number }): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isWide = useIsWide();
  const [footerHeight, setFooterHeight] = useState(0);
  const androidTabBarHeight =
    Platform.OS === "android" ? windowBottom - (frame.y + frame.height) : 0;

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: hasHeader ? 0 : insets.top,
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}
    >
      <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom + androidTabBarHeight }}>
          <View className="bg-page" style={{ paddingBottom: insets.bottom }}>
            <View className={isWide ? PAGE_WIDTH_CLASSES[width] : undefined}>
              <Divider />
            </View>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              className={`py-3 ${PAGE_WIDTH_CLASSES[width]}`}
            >
              <ButtonRow>{footer}</ButtonRow>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
