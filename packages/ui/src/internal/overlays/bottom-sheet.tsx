import GorhomBottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButtonRow } from "../../components/button-row";
import type { DialogProps } from "../../components/dialog";
import { ENTER_DURATION_MS } from "../motion";
import { SCROLL_PROPS } from "../scroll-props";
import { Overlay } from "./overlay";
import { OverlayHeader } from "./overlay-header";

const ANIMATION_CONFIG = { duration: ENTER_DURATION_MS };
const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const TOP_MARGIN = 32;
/** Without it, the sheet also takes sideways drags on Android, and a row of chips cannot scroll. */
const DRAG_ACTIVATION_OFFSET_Y: [number, number] = [-8, 8];

// The library takes its handle and footer as component types and remounts them when the type
// changes, so their content reaches two fixed components through contexts.
const HeaderContext = createContext<ReactNode>(null);
const FooterContext = createContext<ReactNode>(null);

export function BottomSheet({ footer, children, ...headerProps }: DialogProps): ReactElement {
  const { title, toolbar, isBusy = false, onClose } = headerProps;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<GorhomBottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [swipeCount, setSwipeCount] = useState(0);

  // A sheet that is still mounted after a swipe was kept open by its owner, so it slides back.
  useEffect(() => {
    if (swipeCount > 0) sheetRef.current?.expand();
  }, [swipeCount]);

  function requestClose(): void {
    if (!isBusy) onClose();
  }

  function handleSwipeClose(): void {
    requestClose();
    setSwipeCount((count) => count + 1);
  }

  const footerContent = (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className="border-t border-border bg-card"
    >
      <View className="px-4 py-3">
        <ButtonRow>{footer}</ButtonRow>
      </View>
      <View style={{ height: insets.bottom }} />
    </View>
  );

  return (
    <Overlay
      kind="sheet"
      label={title}
      onRequestClose={requestClose}
      onBackdropPress={footer ? () => Keyboard.dismiss() : requestClose}
    >
      <HeaderContext value={<OverlayHeader {...headerProps} />}>
        <FooterContext value={footerContent}>
          <GorhomBottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            topInset={insets.top + TOP_MARGIN}
            style={{ marginHorizontal: Math.max(insets.left, insets.right) }}
            snapPoints={toolbar ? FULL_HEIGHT_SNAP_POINTS : undefined}
            enableDynamicSizing={!toolbar}
            activeOffsetY={DRAG_ACTIVATION_OFFSET_Y}
            enablePanDownToClose={!isBusy}
            enableContentPanningGesture={!footer}
            keyboardBlurBehavior="restore"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={handleSwipeClose}
          >
            <BottomSheetScrollView {...SCROLL_PROPS}>
              <View className="gap-4 px-4 pb-4 pt-1">{children}</View>
              <View style={{ height: footer ? footerHeight : insets.bottom }} />
            </BottomSheetScrollView>
          </GorhomBottomSheet>
        </FooterContext>
      </HeaderContext>
    </Overlay>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-card" />;
}

function SheetHandle(): ReactElement {
  const header = useContext(HeaderContext);
  return (
    <View>
      <View className="-mb-1 mt-2 h-1 w-10 self-center rounded-full bg-control opacity-50" />
      {header}
    </View>
  );
}

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const footer = useContext(FooterContext);
  return <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>;
}
