import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";

import { uploadPhoto } from "../../support/document-fixtures";
import {
  archiveChecklistItem,
  createChecklist,
  createFix,
  listPunchItems,
  rejectJob,
} from "../../support/qc-fixtures";
import { ADMIN, DEFAULT_ROLES, JOB_VIEWERS } from "../support/route-company";
import { buildInput, defineCase, selectJob } from "./define-case";

export const qcCases = [
  defineCase(checklistRoutes.getChecklist, DEFAULT_ROLES),
  defineCase(checklistRoutes.addStarterItems, ADMIN, async ({ admin }) => {
    await clearChecklist(admin);
    return { body: { locale: "en" } };
  }),
  defineCase(checklistRoutes.createChecklistItem, ADMIN, () => ({
    body: { title: "Gutters drain" },
  })),
  defineCase(checklistRoutes.updateChecklistItem, ADMIN, async (company) =>
    buildInput(await addOnlyItem(company), { title: "Gutters drain" }),
  ),
  defineCase(checklistRoutes.archiveChecklistItem, ADMIN, async (company) =>
    buildInput(await addOnlyItem(company)),
  ),

  defineCase(qcRoutes.listQcReviews, JOB_VIEWERS, selectJob),
  defineCase(qcRoutes.createQcReview, ["inspector"], async (company) => {
    const { job, results } = await arrangeInspection(company);
    return buildInput(job, {
      decision: "rejected",
      notes: "Reseal",
      version: job.version,
      results,
    });
  }),
  defineCase(qcRoutes.createFix, ["admin", "worker"], async (company) => {
    const { job, punchItem, photoIds } = await arrangePunchItem(company);
    return { params: { id: job.id, resultId: punchItem.id }, body: { photoIds } };
  }),
  defineCase(qcRoutes.deleteFix, ["admin", "worker"], async (company) => {
    const { job, punchItem, photoIds } = await arrangePunchItem(company);
    await createFix(company.worker, job, punchItem, { photoIds });
    return { params: { id: job.id, resultId: punchItem.id } };
  }),
];

async function clearChecklist(admin) {
  const { items } = await admin.call(checklistRoutes.getChecklist);
  for (const item of items) await archiveChecklistItem(admin, item);
}

async function addOnlyItem({ admin, marker }) {
  await clearChecklist(admin);
  const [item] = await createChecklist(admin, [`${marker} flashing`]);
  return item;
}

async function arrangeInspection(company) {
  const job = await company.addJob("qc");
  const photoIds = [(await uploadPhoto(company.worker, job)).id];
  const itemId = (await addOnlyItem(company)).id;
  return { job, photoIds, results: [{ itemId, outcome: "fail", note: "Gap", photoIds }] };
}

async function arrangePunchItem(company) {
  const { job, photoIds, results } = await arrangeInspection(company);
  await rejectJob(company.inspector, job, results);
  const [punchItem] = await listPunchItems(company.worker, job);
  return { job, punchItem, photoIds };
}
