import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import type { Equipment } from "@ridgeboard/domain/equipment/equipment-schemas";
import { type JobSummary, jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { type Member, memberRoutes } from "@ridgeboard/domain/people/member-routes";
import { canChangeMemberRole, canChangeMemberStatus } from "@ridgeboard/domain/people/people-rules";
import { hasPermission } from "@ridgeboard/domain/permissions/permissions";
import { useState } from "react";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { useServices } from "../../state/services-context";
import { useCanCall, useViewer } from "../../state/use-session";

type MemberDialog = "changeRole" | "deactivate" | "reactivate";

interface MemberController {
  readonly query: QueryStatus<Member>;
  /** Each list is null when the viewer may not see its module. */
  readonly jobList: ApiList<JobSummary> | null;
  readonly equipmentList: ApiList<Equipment> | null;
  readonly canChangeRole: boolean;
  readonly canChangeStatus: boolean;
  readonly refreshData: () => Promise<void>;
  readonly dialog: MemberDialog | null;
  readonly setDialog: (dialog: MemberDialog | null) => void;
}

export function useMemberController(memberId: string): MemberController {
  const { invalidateTopics } = useServices();
  const viewer = useViewer();
  const canViewJobs = useCanCall(jobRoutes.listJobs);
  const canViewEquipment = hasPermission(viewer.role, "equipment", "view");
  const query = useApiQuery(memberRoutes.getMember, { params: { id: memberId } });
  const jobList = useApiList(jobRoutes.listJobs, { query: { memberId } }, { enabled: canViewJobs });
  const equipmentList = useApiList(
    equipmentRoutes.listEquipment,
    { query: { holderId: memberId } },
    { enabled: canViewEquipment },
  );
  const [dialog, setDialog] = useState<MemberDialog | null>(null);
  const member = query.data;

  return {
    query,
    jobList: canViewJobs ? jobList : null,
    equipmentList: canViewEquipment ? equipmentList : null,
    canChangeRole: canChangeMemberRole(viewer.role),
    canChangeStatus:
      member !== undefined &&
      member.id !== viewer.userId &&
      canChangeMemberStatus(viewer.role, member.role),
    refreshData: () => invalidateTopics(["people", "jobs", "equipment"]),
    dialog,
    setDialog,
  };
}
