import { type Job, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WriteButton } from "../../../components/write-button";
import { useCanCall, useViewer } from "../../../state/use-session";
import { openJobEditor } from "../job-navigation";
import { describeMemberRole } from "../job-presentation";

export function JobTeamTab({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useViewer();
  const canEdit = useCanCall(jobRoutes.updateJob);

  return (
    <View className="gap-2">
      {job.members.length === 0 && (
        <EmptyState
          icon="users"
          title={t("jobs.team.emptyTitle")}
          message={t("jobs.team.emptyMessage")}
        />
      )}
      {job.members.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar name={member.displayName} tone={member.active ? "accent" : "neutral"} />}
          title={member.displayName}
          subtitle={describeMemberRole(t, member)}
          value={member.id === userId ? t("people.members.you") : undefined}
          valueTone="muted"
        />
      ))}
      {canEdit && (
        <WriteButton
          variant="secondary"
          icon="user-plus"
          label={t("jobs.team.edit")}
          onPress={() => openJobEditor(job.id, "team")}
        />
      )}
    </View>
  );
}
