import { LegendList, type LegendListRenderItemProps } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode } from "react";
import { Platform, View, type ScrollViewProps } from "react-native";

import {
  PAGE_WIDTH_CLASSES,
  PageBottomSpacer,
  PageFrame,
  type PageWidth,
} from "../internal/page-frame";
import { PageScrollView } from "../internal/page-scroll-view";
import { SCROLL_PROPS } from "../internal/scroll-props";
import { TableHeader, TableRow, type Column, type Sort, type SortProps } from "../internal/table";
import { useRefreshControl, type RefreshProps } from "../internal/use-refresh-control";
import { useIsWide } from "../theme/layout";
import { Spinner } from "./spinner";

export type { Column, Sort };

const ESTIMATED_CARD_HEIGHT = 96;
const ESTIMATED_TABLE_ROW_HEIGHT = 57;
const LIST_STYLE = { flex: 1 };

// In a browser, LegendList forwards the props that it does not know to a DOM element.
const LIST_SCROLL_PROPS =
  Platform.OS === "web"
    ? { tabIndex: SCROLL_PROPS.tabIndex }
    : ({
        ...SCROLL_PROPS,
        contentInsetAdjustmentBehavior: "automatic",
        keyboardDismissMode: "on-drag",
        renderScrollComponent: renderPageScrollView,
      } as const);

export interface DataListProps<Item> extends RefreshProps, SortProps {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  /** Renders an item on phones, typically as a ListRow with its own `onPress`. */
  readonly renderCard: (item: Item, index: number) => ReactNode;
  /** Turns the list into a table from 900 points wide. */
  readonly columns?: readonly Column<Item>[];
  /** Called when a table row is pressed. */
  readonly onRowPress?: (item: Item) => void;
  /** Search, filters and banners, 8 apart. It scrolls with cards and stays above a table. */
  readonly header?: ReactNode;
  /** Shown under the header while there are no items: a SkeletonList or an EmptyState. */
  readonly empty?: ReactNode;
  /** Shown after the last item, such as the error of a page that failed to load. */
  readonly listEnd?: ReactNode;
  /** Buttons pinned under the list, as on Screen. */
  readonly footer?: ReactNode;
  /** Defaults to `full` for a table and `readable` for cards. */
  readonly width?: PageWidth;
  readonly onEndReached?: () => void;
  readonly isLoadingMore?: boolean;
}

/** A whole page that mounts only the rows near the viewport. Use it instead of Screen. */
export function DataList<Item>({
  items,
  getKey,
  renderCard,
  columns,
  onRowPress,
  sort,
  onSortChange,
  header,
  empty,
  listEnd,
  footer,
  width,
  onEndReached,
  isLoadingMore = false,
  onRefresh,
}: DataListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const isTable = useIsWide() && columns !== undefined;
  const hasTableRows = isTable && items.length > 0;
  const pageWidth = width ?? (isTable ? "full" : "readable");
  const widthClasses = PAGE_WIDTH_CLASSES[pageWidth];

  function renderItem({ item, index }: LegendListRenderItemProps<Item>): ReactElement {
    return (
      <PageRow className={isTable ? widthClasses : `pb-2 ${widthClasses}`}>
        {isTable ? (
          <TableRow columns={columns} item={item} onPress={onRowPress} />
        ) : (
          renderCard(item, index)
        )}
      </PageRow>
    );
  }

  const headerRow = (
    <PageRow className={`gap-2 pt-4 ${header ? "pb-3" : ""} ${widthClasses}`}>{header}</PageRow>
  );
  const statusRow = (isLoadingMore || Boolean(listEnd)) && (
    <PageRow className={`gap-2 py-2 ${widthClasses}`}>
      {isLoadingMore && <Spinner />}
      {listEnd}
    </PageRow>
  );

  return (
    <PageFrame width={pageWidth} footer={footer}>
      {isTable && headerRow}
      <View role={hasTableRows ? "table" : undefined} className="flex-1">
        {hasTableRows && (
          <PageRow className={widthClasses}>
            <TableHeader columns={columns} sort={sort} onSortChange={onSortChange} />
          </PageRow>
        )}
        <LegendList
          key={isTable ? "table" : "cards"}
          data={items}
          keyExtractor={getKey}
          renderItem={renderItem}
          extraData={renderItem}
          recycleItems={false}
          estimatedItemSize={isTable ? ESTIMATED_TABLE_ROW_HEIGHT : ESTIMATED_CARD_HEIGHT}
          ListHeaderComponent={isTable ? undefined : headerRow}
          ListEmptyComponent={<PageRow className={widthClasses}>{empty}</PageRow>}
          ListFooterComponent={
            <View className="pb-2">
              {!isTable && statusRow}
              <PageBottomSpacer />
            </View>
          }
          onEndReached={() => onEndReached?.()}
          onEndReachedThreshold={0.3}
          refreshControl={refreshControl}
          {...LIST_SCROLL_PROPS}
          role={hasTableRows ? "rowgroup" : undefined}
          style={LIST_STYLE}
        />
      </View>
      {isTable && statusRow}
    </PageFrame>
  );
}

function renderPageScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <PageScrollView {...props} />;
}

/** The list's containers are not flex boxes in a browser, so centring needs the outer View. */
function PageRow({
  className,
  children,
}: {
  readonly className: string;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <View>
      <View className={className}>{children}</View>
    </View>
  );
}
