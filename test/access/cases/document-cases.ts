import { documentRoutes } from "@ridgeboard/domain/documents/document-routes";

import { createPdf, uploadDocument } from "../../support/document-fixtures";
import { JOB_VIEWERS, PUBLIC } from "../support/route-company";
import { buildInput, defineCase, selectJob } from "./define-case";

const CONTRIBUTORS = ["admin", "inspector", "worker"];
const ADMIN_AND_UPLOADER = ["admin", "worker"];

export const documentCases = [
  defineCase(documentRoutes.listDocuments, JOB_VIEWERS, selectJob),
  defineCase(documentRoutes.getDocument, JOB_VIEWERS, async (company) =>
    buildInput(await addDocument(company)),
  ),
  defineCase(documentRoutes.downloadFile, PUBLIC, async (company) => {
    const { id, url } = await addDocument(company);
    return {
      params: { id, variant: "original" },
      query: Object.fromEntries(new URL(url).searchParams),
    };
  }),
  defineCase(documentRoutes.uploadDocument, CONTRIBUTORS, ({ job }) => ({
    ...buildInput(job),
    file: new File([createPdf()], "plan.pdf"),
  })),
  defineCase(documentRoutes.updateDocument, ADMIN_AND_UPLOADER, async (company) => ({
    ...(await arrangeDocumentParams(company)),
    body: { caption: "North slope" },
  })),
  defineCase(documentRoutes.deleteDocument, ADMIN_AND_UPLOADER, arrangeDocumentParams),
  defineCase(documentRoutes.addNote, CONTRIBUTORS, ({ job }) =>
    buildInput(job, { text: "Rain at noon" }),
  ),
];

function addDocument({ worker, job, marker }) {
  return uploadDocument(worker, job, createPdf(), { fileName: `${marker}.pdf` });
}

async function arrangeDocumentParams(company) {
  const { id, jobId } = await addDocument(company);
  return { params: { id: jobId, documentId: id } };
}
