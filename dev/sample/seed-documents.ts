import { Document, Page, renderToBuffer, Text } from "@react-pdf/renderer";
import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";
import type { PhotoTag } from "@ridgeboard/domain/documents/document-schemas";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { JOB_STATUSES, type JobStatus } from "@ridgeboard/domain/jobs/job-rules";
import { createElement } from "react";

import { drawRoofPhoto } from "./draw-roof-photo";
import { buildFormData, type SampleTeam } from "./sample-context";

const JOBS_PER_STATUS = 2;

const SAMPLE_PHOTOS: readonly { readonly tag: PhotoTag; readonly caption: string }[] = [
  { tag: "before", caption: "Storm damage, south slope" },
  { tag: "before", caption: "Worn flashing at the chimney" },
  { tag: "during", caption: "New deck, first courses laid" },
  { tag: "after", caption: "South slope finished" },
  { tag: "after", caption: "Ridge capped" },
];

const PHOTO_COUNTS: Readonly<Record<JobStatus, number>> = {
  created: 2,
  in_progress: 3,
  qc: 5,
  completed: 5,
};

/** Adds a PDF, photos and a note to the newest jobs of each status. */
export async function seedDocuments(team: SampleTeam, jobs: readonly Job[]): Promise<void> {
  const chosenJobs = JOB_STATUSES.flatMap((status) =>
    jobs.filter((job) => job.status === status).slice(-JOBS_PER_STATUS),
  );
  await Promise.all(chosenJobs.map((job) => seedJobDocuments(team, job)));
}

async function seedJobDocuments({ admin, workers }: SampleTeam, job: Job): Promise<void> {
  const params = { id: job.id };
  const foreman = workers.find(({ id }) => job.memberIds.includes(id)) ?? admin;

  const scopeOfWork = buildFormData("Scope of work.pdf", await renderScopeOfWork(job));
  await admin.call(documentRoutes.uploadDocument, { params, query: {} }, scopeOfWork);
  for (const [index, query] of SAMPLE_PHOTOS.slice(0, PHOTO_COUNTS[job.status]).entries()) {
    const photo = await drawRoofPhoto(query.tag, job.number + index * 3);
    await foreman.call(
      documentRoutes.uploadDocument,
      { params, query },
      buildFormData(`IMG_${4410 + index}.jpg`, photo),
    );
  }
  await foreman.call(documentRoutes.addNote, {
    params,
    body: { text: "Two soft deck boards by the chimney. Park on the street: the driveway is new." },
  });
}

function renderScopeOfWork(job: Job): Promise<Buffer> {
  const paragraphs = [
    `Scope of work: ${job.title}`,
    `${job.customerName}, ${job.address}`,
    "1. Remove the existing roofing and inspect the deck.",
    "2. Install underlayment, flashing and the new roof covering.",
    "3. Clear the site and sweep for nails.",
  ];
  const texts = paragraphs.map((paragraph) => createElement(Text, { key: paragraph }, paragraph));
  const page = createElement(Page, { style: { padding: 56, fontSize: 13, gap: 12 } }, texts);
  return renderToBuffer(createElement(Document, { title: "Scope of work" }, page));
}
