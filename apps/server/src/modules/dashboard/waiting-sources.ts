import type { WaitingItem, WaitingKind } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { getToday } from "@ridgeboard/domain/dates/calendar-date";
import { canReviewJobs } from "@ridgeboard/domain/jobs/job-transitions";
import { hasPermission, type RoleRights } from "@ridgeboard/domain/permissions/permissions";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

import type { CompanyActor } from "../../platform/http/authenticate";
import {
  selectHeldEquipment,
  selectOpenRequests,
  selectOverdueEquipment,
} from "../equipment/waiting-queries";
import { selectLowStock } from "../inventory/select-low-stock";
import { isJobAssignedTo, isJobVisibleTo } from "../jobs/job-access";

interface WaitingSource {
  readonly appliesTo: (role: RoleRights) => boolean;
  /** Selects the columns of a WaitingItem, the most urgent first, without a limit. */
  readonly buildQuery: (actor: CompanyActor) => RawBuilder<WaitingItem>;
}

export const WAITING_SOURCES: Readonly<Record<WaitingKind, WaitingSource>> = {
  rejectedJobs: {
    appliesTo: canViewJobs,
    buildQuery: (actor) => sql`
      select id, title, address as detail from jobs
      where ${isResponsibilityOf(actor)} and status = 'in_progress' and was_rejected
      order by number`,
  },
  jobsToInspect: {
    appliesTo: canReviewJobs,
    buildQuery: (actor) => sql`
      select id, title, address as detail from jobs
      where ${isJobVisibleTo(actor)} and status = 'qc'
      order by number`,
  },
  todayJobs: {
    appliesTo: canViewJobs,
    buildQuery: (actor) => sql`
      select id, title, address as detail from jobs
      where ${isResponsibilityOf(actor)} and planned_start = ${getToday(actor.timeZone)}
        and status in ('created', 'in_progress') and not was_rejected
      order by number`,
  },
  lateJobs: {
    appliesTo: canViewJobs,
    buildQuery: (actor) => sql`
      select id, title, address as detail, planned_start as date from jobs
      where ${isResponsibilityOf(actor)} and planned_start < ${getToday(actor.timeZone)}
        and status = 'created'
      order by planned_start, number`,
  },
  equipmentRequests: {
    appliesTo: (role) => hasPermission(role, "equipment", "edit"),
    buildQuery: selectOpenRequests,
  },
  overdueEquipment: { appliesTo: () => true, buildQuery: selectOverdueEquipment },
  heldEquipment: { appliesTo: () => true, buildQuery: selectHeldEquipment },
  lowStock: {
    appliesTo: (role) => hasPermission(role, "inventory", "edit"),
    buildQuery: selectLowStock,
  },
};

function canViewJobs(role: RoleRights): boolean {
  return hasPermission(role, "jobs", "view");
}

/** A role with jobs.edit answers for every visible job; anyone else, for the assigned ones. */
function isResponsibilityOf(actor: CompanyActor): Expression<SqlBool> {
  if (hasPermission(actor.role, "jobs", "edit")) return isJobVisibleTo(actor);
  return sql`jobs.company_id = ${actor.companyId} and not jobs.archived and ${isJobAssignedTo(actor)}`;
}
