import type { Column } from "@ridgeboard/ui/components/data-list";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Table } from "@ridgeboard/ui/components/table";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { ApiList } from "../api/use-api-list";
import { PagedList } from "./paged-list";
import { QueryState } from "./query-state";
import { ShowMoreButton } from "./show-more-button";

interface RecordPageProps<Entry> {
  /** The record's details, above its history. */
  readonly header: ReactNode;
  readonly history: ApiList<Entry>;
  readonly renderCard: (entry: Entry) => ReactNode;
  readonly columns: readonly Column<Entry>[];
  readonly empty: ReactNode;
  readonly footer?: ReactNode;
}

/**
 * A record's details over its history: cards on a phone, a table on a wide screen. That table is
 * not a PagedList, which would pin the details above it and leave the rows no room.
 */
export function RecordPage<Entry extends { readonly id: string }>({
  history,
  columns,
  ...props
}: RecordPageProps<Entry>): ReactElement {
  if (!useIsWide()) return <PagedList {...props} list={history} />;
  return (
    <Screen width="full" footer={props.footer} onRefresh={() => history.refetch()}>
      <View className="gap-3">
        {props.header}
        <QueryState query={history}>
          {(entries) =>
            entries.length === 0 ? (
              props.empty
            ) : (
              <Table columns={columns} items={entries} getKey={({ id }) => id} />
            )
          }
        </QueryState>
        <ShowMoreButton list={history} />
      </View>
    </Screen>
  );
}
