import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { JobBadges } from "./job-badges";

interface JobHeadingProps {
  readonly job: JobSummary;
  /** For a page that does not show the job's facts at first. */
  readonly showsAddress?: boolean;
  readonly action?: ReactNode;
}

export function JobHeading({ job, showsAddress = false, action }: JobHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <View testID="job-heading" className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="heading" selectable className={showsAddress ? "w-full" : undefined}>
          {job.title}
        </Text>
        <JobBadges job={job} />
        {showsAddress && (
          <Text tone="muted" selectable>
            {job.address}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
