import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { Icon } from "../components/icon";
import { Text } from "../components/text";
import { useFontScale } from "../theme/layout";
import { OptionalPressable } from "./optional-pressable";

export interface Column<Item> {
  /** Identifies the column, and is the key that `onSortChange` reports. */
  readonly key: string;
  readonly title: string;
  /** A string is styled as a cell; an element is rendered as it is. */
  readonly render: (item: Item) => ReactNode;
  /** The column's share of the free width. Defaults to 1. */
  readonly flex?: number;
  /** A fixed width in points at the default text size, instead of `flex`. */
  readonly width?: number;
  /** Use `end` for figures and actions. */
  readonly align?: "start" | "end";
  readonly isSortable?: boolean;
}

export interface Sort {
  readonly key: string;
  readonly direction: "asc" | "desc";
}

export interface SortProps {
  readonly sort?: Sort;
  readonly onSortChange?: (sort: Sort) => void;
}

const CELL_PADDING_WIDTH = 24;
const ARIA_SORT_VALUES = { asc: "ascending", desc: "descending" } as const;
const SORT_ICONS = { asc: "arrow-up", desc: "arrow-down" } as const;

export function TableHeader<Item>({
  columns,
  ...sortProps
}: SortProps & { readonly columns: readonly Column<Item>[] }): ReactElement {
  return (
    <View role="row" className="min-h-12 flex-row items-center rounded-lg bg-surface px-1">
      {columns.map((column) => (
        <HeaderCell key={column.key} column={column} {...sortProps} />
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  readonly columns: readonly Column<Item>[];
  readonly item: Item;
  readonly onPress?: (item: Item) => void;
}

export function TableRow<Item>({ columns, item, onPress }: TableRowProps<Item>): ReactElement {
  const fontScale = useFontScale();
  return (
    <OptionalPressable
      role="row"
      onPress={onPress && (() => onPress(item))}
      className={`min-h-14 flex-row items-center border-b border-border px-1 ${onPress ? "web:hover:bg-surface" : ""}`}
    >
      {columns.map((column, index) => {
        const content = column.render(item);
        return (
          <View
            key={column.key}
            role="cell"
            className={column.align === "end" ? "items-end px-3 py-1.5" : "px-3 py-1.5"}
            style={getColumnSize(column, fontScale)}
          >
            {typeof content === "string" ? (
              <Text
                variant={index === 0 ? "strong" : "body"}
                align={column.align}
                numberOfLines={2}
                isTabular
              >
                {content}
              </Text>
            ) : (
              content
            )}
          </View>
        );
      })}
    </OptionalPressable>
  );
}

function HeaderCell<Item>({
  column,
  sort,
  onSortChange,
}: SortProps & { readonly column: Column<Item> }): ReactElement {
  const fontScale = useFontScale();
  const direction = sort?.key === column.key ? sort.direction : undefined;
  const isSortable = column.isSortable && onSortChange !== undefined;

  function toggleSort(): void {
    onSortChange?.({ key: column.key, direction: direction === "asc" ? "desc" : "asc" });
  }

  return (
    <View
      role="columnheader"
      aria-sort={direction && ARIA_SORT_VALUES[direction]}
      style={getColumnSize(column, fontScale)}
    >
      <OptionalPressable
        onPress={isSortable ? toggleSort : undefined}
        className={`items-center gap-1 rounded-lg px-3 ${column.align === "end" ? "flex-row-reverse" : "flex-row"}`}
      >
        <Text variant="label" tone={direction ? "accent" : "muted"} align={column.align}>
          {column.title}
        </Text>
        {isSortable && (
          <Icon
            name={direction ? SORT_ICONS[direction] : "chevron-down"}
            size={14}
            tone={direction ? "accent" : "muted"}
          />
        )}
      </OptionalPressable>
    </View>
  );
}

function getColumnSize<Item>({ width, flex = 1 }: Column<Item>, fontScale: number): ViewStyle {
  // A body cell cannot start narrower than its padding, so header cells need the same basis.
  const flexibleSize = { flexGrow: flex, flexShrink: 1, flexBasis: CELL_PADDING_WIDTH };
  return width === undefined ? flexibleSize : { width: width * fontScale };
}
