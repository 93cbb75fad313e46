import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { JobSummary, TeamMember } from "@ridgeboard/domain/jobs/job-routes";
import { formatEditableNumber } from "@ridgeboard/locales/format-number";
import type { TFunction } from "i18next";

import { getRoleName } from "../../i18n/role-name";

/** A job number is an identifier, so it takes the locale's digits but no group marks. */
export function formatJobNumber(job: Pick<JobSummary, "number">, locale: Locale): string {
  return formatEditableNumber(String(job.number), locale);
}

/** The second line of a job's card: its number and address. */
export function describeJobSite(t: TFunction, job: JobSummary, locale: Locale): string {
  return t("jobs.site", { number: formatJobNumber(job, locale), address: job.address });
}

export function describeMemberRole(t: TFunction, member: TeamMember): string {
  const roleName = getRoleName(t, { kind: member.roleKind, name: member.roleName });
  return member.active ? roleName : t("jobs.team.deactivatedRole", { roleName });
}
