import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { type ReactElement, useState } from "react";

import { getOpenItems } from "../qc-presentation";
import { PunchItemCard } from "./punch-item-card";

interface PunchItemsProps {
  readonly job: Job;
  readonly punchList: readonly QcResult[];
}

/** Open items come first. The order is set on mount, so that saving a fix moves no card. */
export function PunchItems({ job, punchList }: PunchItemsProps): ReactElement {
  const [initialOpenIds] = useState(() => getOpenItems(punchList).map(({ id }) => id));
  const orderedItems = [
    ...punchList.filter(({ id }) => initialOpenIds.includes(id)),
    ...punchList.filter(({ id }) => !initialOpenIds.includes(id)),
  ];
  return (
    <>
      {orderedItems.map((item) => (
        <PunchItemCard key={item.id} job={job} item={item} />
      ))}
    </>
  );
}
