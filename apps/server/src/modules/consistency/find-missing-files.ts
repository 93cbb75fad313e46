import { isPhoto } from "@ridgeboard/domain/documents/document-rules";
import type { FileVariant, JobDocument } from "@ridgeboard/domain/documents/document-schemas";

import type { Database } from "../../platform/database/create-database";
import type { Services } from "../../platform/services";
import { buildFileKey, type DocumentKey, hasDocument } from "../documents/document-files";
import type { Finding } from "./finding";

/** Also the number of concurrent requests to the file store. */
const BATCH_SIZE = 50;

export type CheckServices = Pick<Services, "database" | "fileStore">;
type DocumentRow = DocumentKey & Pick<JobDocument, "mime">;

export async function findMissingFiles(
  services: CheckServices,
  snapshot: Database,
): Promise<Finding[]> {
  const findings: Finding[] = [];
  let documents: DocumentRow[] = [];
  do {
    documents = await readNextBatch(snapshot, documents.at(-1)?.id);
    const results = await Promise.all(documents.map((row) => checkDocument(services, row)));
    findings.push(...results.flat());
  } while (documents.length === BATCH_SIZE);
  return findings;
}

function readNextBatch(snapshot: Database, previousId?: string): Promise<DocumentRow[]> {
  const query = snapshot
    .selectFrom("documents")
    .select(["id", "companyId", "mime"])
    .orderBy("id")
    .limit(BATCH_SIZE);
  return (previousId ? query.where("id", ">", previousId) : query).execute();
}

async function checkDocument(
  { database, fileStore }: CheckServices,
  document: DocumentRow,
): Promise<Finding[]> {
  const variants: FileVariant[] = isPhoto(document) ? ["original", "thumbnail"] : ["original"];
  const findings: Finding[] = [];
  for (const variant of variants) {
    const fileKey = buildFileKey(document, variant);
    if (await fileStore.hasFile(fileKey)) continue;
    // The file store has no snapshot: a document removed since then rightly has no files.
    if (!(await hasDocument(database, document.id))) return [];
    const description = `document ${document.id} has no file ${fileKey}`;
    findings.push({ kind: "file", companyId: document.companyId, description });
  }
  return findings;
}
