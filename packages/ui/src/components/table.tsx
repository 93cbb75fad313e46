import type { ReactElement } from "react";
import { View } from "react-native";

import { type Column, TableHeader, TableRow } from "../internal/table";

interface TableProps<Item> {
  readonly columns: readonly Column<Item>[];
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string | number;
}

/** A table inside a Screen. It mounts every row, so use DataList for a page of unbounded length. */
export function Table<Item>({ columns, items, getKey }: TableProps<Item>): ReactElement {
  return (
    <View role="table">
      <TableHeader columns={columns} />
      <View role="rowgroup">
        {items.map((item) => (
          <TableRow key={getKey(item)} columns={columns} item={item} />
        ))}
      </View>
    </View>
  );
}
