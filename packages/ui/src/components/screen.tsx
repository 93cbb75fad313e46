import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import {
  PAGE_WIDTH_CLASSES,
  PageBottomSpacer,
  PageFrame,
  type PageWidth,
} from "../internal/page-frame";
import { PageScrollView } from "../internal/page-scroll-view";
import { SCROLL_PROPS } from "../internal/scroll-props";
import { useRefreshControl, type RefreshProps } from "../internal/use-refresh-control";
import { useIsWide } from "../theme/layout";

const CONTENT_CONTAINER_STYLE = { flexGrow: 1 };

export interface ScreenProps extends RefreshProps {
  /** The content's maximum width: `narrow` 448, `readable` 768 (the default) or `full`. */
  readonly width?: PageWidth;
  /** Set to false on a route without a navigation header, to clear the status bar. */
  readonly hasHeader?: boolean;
  /** Buttons pinned above the keyboard, the tab bar and the home bar, the main one last. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A scrolling page with padding 16 and its children 24 apart. For a long list use DataList. */
export function Screen({
  width = "readable",
  hasHeader,
  footer,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  // On a wide screen the footer follows short content instead of resting on the window's edge.
  const shouldFitContent = useIsWide() && Boolean(footer);

  return (
    <PageFrame width={width} hasHeader={hasHeader} footer={footer}>
      <View className={shouldFitContent ? "shrink" : "flex-1"}>
        <PageScrollView
          {...SCROLL_PROPS}
          contentInsetAdjustmentBehavior="automatic"
          contentContainerStyle={CONTENT_CONTAINER_STYLE}
          refreshControl={refreshControl}
        >
          <View className={`grow gap-6 py-4 ${PAGE_WIDTH_CLASSES[width]}`}>{children}</View>
          <PageBottomSpacer />
        </PageScrollView>
      </View>
    </PageFrame>
  );
}
