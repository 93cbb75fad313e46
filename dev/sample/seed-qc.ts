import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { type QcResultInput, qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { isFailure } from "@ridgeboard/domain/qc/qc-rules";

import { drawRoofPhoto } from "./draw-roof-photo";
import { buildFormData, getItemAt, type SampleMember, type SampleTeam } from "./sample-context";

const REVIEWS_BY_STAGE = {
  completed: { decision: "approved", notes: "Seams and flashing checked. Site is clean." },
  rejected: { decision: "rejected", notes: "Three things to put right before the next rain." },
} as const;

const FINDINGS_BY_TITLE: Readonly<Record<string, string>> = {
  "Fasteners are seated, with none exposed": "Exposed nails along the north ridge.",
  "Pipes, vents and skylights are watertight": "The pipe boot by the chimney is not sealed.",
  "Site is clear of nails and debris": "Shingle offcuts in the back flower bed.",
};

export async function seedChecklist({ admin }: SampleTeam): Promise<void> {
  await admin.call(checklistRoutes.addStarterItems, { body: { locale: "en" } });
}

/** Reviews a job that is in QC. A rejected job gets a punch list whose first item is fixed. */
export async function seedReview(
  { inspector, foreman }: Record<"inspector" | "foreman", SampleMember>,
  jobId: string,
  stage: keyof typeof REVIEWS_BY_STAGE,
): Promise<void> {
  const params = { id: jobId };
  const { version } = await inspector.call(jobRoutes.getJob, { params });
  const { items } = await inspector.call(checklistRoutes.getChecklist, {});
  const results: QcResultInput[] = [];
  for (const [index, { id: itemId, title }] of items.entries()) {
    const note = stage === "rejected" ? FINDINGS_BY_TITLE[title] : undefined;
    const photoIds = note ? [await uploadPhoto(inspector, jobId, index)] : [];
    results.push({ itemId, outcome: note ? "fail" : "pass", note: note ?? "", photoIds });
  }
  const review = await inspector.call(qcRoutes.createQcReview, {
    params,
    body: { ...REVIEWS_BY_STAGE[stage], version, results },
  });
  if (stage === "completed") return;

  const firstFailure = getItemAt(review.results.filter(isFailure), 0);
  await foreman.call(qcRoutes.createFix, {
    params: { ...params, resultId: firstFailure.id },
    body: {
      note: "Renailed the caps and sealed the heads.",
      photoIds: [await uploadPhoto(foreman, jobId, items.length)],
    },
  });
}

async function uploadPhoto(member: SampleMember, jobId: string, variant: number): Promise<string> {
  const { id } = await member.call(
    documentRoutes.uploadDocument,
    { params: { id: jobId }, query: { tag: "after" } },
    buildFormData(`IMG_${5120 + variant}.jpg`, await drawRoofPhoto("after", variant)),
  );
  return id;
}
