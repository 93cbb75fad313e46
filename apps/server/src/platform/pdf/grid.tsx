import { View } from "@react-pdf/renderer";
import type { ReactNode } from "react";

import { Row } from "./row";

const COLUMN_INDEXES = [0, 1, 2];

interface GridProps<Item> {
  readonly items: readonly Item[];
  readonly rowGap: number;
  /** Stays on the same page as the first row, and is omitted when `items` is empty. */
  readonly heading?: ReactNode;
  readonly renderItem: (item: Item) => ReactNode;
}

/** Three equal columns. A page can break between rows only. */
export function Grid<Item>({ items, rowGap, heading, renderItem }: GridProps<Item>): ReactNode {
  const rowCount = Math.ceil(items.length / COLUMN_INDEXES.length);
  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <View key={rowIndex} wrap={false}>
      {rowIndex === 0 && heading}
      <Row style={{ gap: 12, marginBottom: rowGap }}>
        {COLUMN_INDEXES.map((columnIndex) => {
          const item = items[rowIndex * COLUMN_INDEXES.length + columnIndex];
          return (
            <View key={columnIndex} style={{ flex: 1 }}>
              {item !== undefined && renderItem(item)}
            </View>
          );
        })}
      </Row>
    </View>
  ));
}
