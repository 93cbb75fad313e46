import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { getPunchList } from "@ridgeboard/domain/qc/qc-rules";

import { createStaffedJob, reviewJob } from "./job-fixtures";

export const CHECKLIST_TITLES = ["Flashing is sealed", "Ridge caps are secure", "Site is clean"];

export async function createChecklist(admin, titles = CHECKLIST_TITLES) {
  const items = [];
  for (const title of titles) {
    items.push(await admin.call(checklistRoutes.createChecklistItem, { body: { title } }));
  }
  return items;
}

export async function listChecklistTitles(member) {
  const { items } = await member.call(checklistRoutes.getChecklist, {});
  return items.map(({ title }) => title);
}

export function updateChecklistItem(member, { id }, body) {
  return member.call(checklistRoutes.updateChecklistItem, { params: { id }, body });
}

export function archiveChecklistItem(member, { id }) {
  return member.call(checklistRoutes.archiveChecklistItem, { params: { id } });
}

export async function listReviews(member, job) {
  const { items } = await member.call(qcRoutes.listQcReviews, { params: { id: job.id } });
  return items;
}

export async function listPunchItems(member, job) {
  return getPunchList(await listReviews(member, job));
}

export function rejectJob(inspector, job, results) {
  return reviewJob(inspector, job, { decision: "rejected", notes: "See the punch list", results });
}

export function createFix(member, job, punchItem, body) {
  return member.call(qcRoutes.createFix, { params: { id: job.id, resultId: punchItem.id }, body });
}

export function deleteFix(member, job, punchItem) {
  return member.call(qcRoutes.deleteFix, { params: { id: job.id, resultId: punchItem.id } });
}

/** A staffed job in QC, and the company's checklist as `items`. */
export async function createJobToInspect(company) {
  const items = await createChecklist(company.admin);
  return { ...(await createStaffedJob(company, { status: "qc" })), items };
}

/** A job that was rejected with the first checklist item failed. */
export async function createRejectedJob(company) {
  const setup = await createJobToInspect(company);
  const job = await rejectJob(setup.inspector, setup.job, [
    { itemId: setup.items[0].id, outcome: "fail", note: "Gap at the chimney" },
    { itemId: setup.items[1].id, outcome: "pass" },
  ]);
  const [punchItem] = await listPunchItems(setup.worker, job);
  return { ...setup, job, punchItem };
}
