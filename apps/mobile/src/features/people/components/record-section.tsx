import { Section } from "@ridgeboard/ui/components/section";
import { SkeletonList } from "@ridgeboard/ui/components/skeleton";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";

import type { ApiList } from "../../../api/use-api-list";
import { QueryState } from "../../../components/query-state";
import { ShowMoreButton } from "../../../components/show-more-button";

interface RecordSectionProps<Item> {
  readonly title: string;
  readonly emptyMessage: string;
  readonly list: ApiList<Item>;
  readonly renderRow: (item: Item) => ReactElement;
}

/** A paginated list inside a scrolling screen. */
export function RecordSection<Item>({
  title,
  emptyMessage,
  list,
  renderRow,
}: RecordSectionProps<Item>): ReactElement {
  return (
    <Section title={title}>
      <QueryState query={list} skeleton={<SkeletonList rowCount={2} />}>
        {(items) =>
          items.length > 0 ? items.map(renderRow) : <Text tone="muted">{emptyMessage}</Text>
        }
      </QueryState>
      <ShowMoreButton list={list} />
    </Section>
  );
}
