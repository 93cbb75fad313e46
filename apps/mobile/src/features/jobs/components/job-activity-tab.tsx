import { isPhoto } from "@ridgeboard/domain/documents/document-rules";
import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { Text } from "@ridgeboard/ui/components/text";
import { TimelineItem } from "@ridgeboard/ui/components/timeline-item";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiList } from "../../../api/use-api-list";
import { QueryState } from "../../../components/query-state";
import { ShowMoreButton } from "../../../components/show-more-button";
import { useFormat } from "../../../i18n/use-format";
import { AddNoteButton, PhotoGrid } from "../../documents";
import { describeActivity } from "../activity-presentation";

export function JobActivityTab({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useApiList(jobRoutes.listJobActivity, { params: { id: job.id }, query: {} });

  return (
    <QueryState query={list}>
      {(entries) => (
        <>
          <AddNoteButton job={job} />
          <View>
            {entries.map((entry, index) => {
              const { detail, ...description } = describeActivity(t, format, entry);
              const document = entry.kind === "document_added" ? entry.document : undefined;
              return (
                <TimelineItem
                  key={entry.id}
                  {...description}
                  actorName={entry.actorName}
                  time={format.formatDateTime(entry.at)}
                  isLast={index === entries.length - 1}
                >
                  {detail ? (
                    <View className="rounded-lg bg-surface px-3 py-2">
                      <Text selectable>{detail}</Text>
                    </View>
                  ) : (
                    document && isPhoto(document) && <PhotoGrid photos={[document]} />
                  )}
                </TimelineItem>
              );
            })}
          </View>
          <ShowMoreButton list={list} />
        </>
      )}
    </QueryState>
  );
}
