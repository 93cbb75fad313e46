import { View } from "@react-pdf/renderer";
import type { ReactElement } from "react";

import { COLORS } from "./pdf-theme";
import { Row, type Style } from "./row";
import { Text } from "./text";

const ROW_STYLE: Style = { gap: 10, paddingHorizontal: 8, paddingVertical: 4 };
/** React PDF does not paginate rows that overlap, even by a floating-point error. */
const ROW_GAP = 0.1;

export interface Column<Item> {
  readonly title: string;
  /** The column's share of the table's width. */
  readonly flex: number;
  readonly align?: "start" | "end";
  readonly getText: (item: Item) => string;
}

interface TableProps<Item> {
  readonly columns: readonly Column<Item>[];
  readonly items: readonly Item[];
}

/** The header repeats on every page, and a row is never split. */
export function Table<Item>({ columns, items }: TableProps<Item>): ReactElement {
  return (
    <View style={{ gap: ROW_GAP }}>
      <Row isRepeated style={{ ...ROW_STYLE, backgroundColor: COLORS.surface, borderRadius: 4 }}>
        {columns.map(({ title, flex, align }) => (
          <Text
            key={title}
            font="strong"
            size={8.5}
            color={COLORS.muted}
            align={align}
            style={{ flex }}
          >
            {title}
          </Text>
        ))}
      </Row>
      {items.map((item, index) => (
        <Row key={index} style={{ ...ROW_STYLE, borderBottom: `0.5 solid ${COLORS.border}` }}>
          {columns.map(({ title, flex, align, getText }) => (
            <Text key={title} size={9} align={align} style={{ flex }}>
              {getText(item)}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}
