import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import type { JobSummary } from "@ridgeboard/domain/jobs/job-routes";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ApiList } from "../../../api/use-api-list";
import { openScreen } from "../../../navigation/open-screen";
import { StatusBadges } from "../../equipment";
import { JobBadges, openJob } from "../../jobs";
import { RecordSection } from "./record-section";

export function MemberEquipment({ list }: { readonly list: ApiList<Equipment> }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordSection
      title={t("people.members.equipment")}
      emptyMessage={t("people.members.noEquipment")}
      list={list}
      renderRow={(item) => (
        <ListRow
          key={item.id}
          title={item.name}
          subtitle={item.serial}
          badges={<StatusBadges equipment={item} />}
          onPress={() => openScreen(`/equipment/${item.id}`)}
        />
      )}
    />
  );
}

export function MemberJobs({ list }: { readonly list: ApiList<JobSummary> }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordSection
      title={t("people.members.jobs")}
      emptyMessage={t("people.members.noJobs")}
      list={list}
      renderRow={(job) => (
        <ListRow
          key={job.id}
          title={job.title}
          subtitle={job.address}
          badges={<JobBadges job={job} />}
          onPress={() => openJob(job.id)}
        />
      )}
    />
  );
}
