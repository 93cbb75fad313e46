import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import {
  assertCanChangeFixes,
  assertJobPhotos,
  getPunchItem,
} from "@ridgeboard/domain/qc/qc-rules";
import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { sql } from "kysely";

import type { CommandContext } from "../../platform/http/command";
import { readJobDocuments } from "../documents/document-queries";
import { lockVisibleJob } from "../jobs/job-access";
import { recordJobActivity } from "../jobs/record-job-activity";
import { readQcReviews } from "./list-qc-reviews";

type CreateContext = CommandContext<typeof qcRoutes.createFix>;
type DeleteContext = CommandContext<typeof qcRoutes.deleteFix>;

export async function createFix(context: CreateContext): Promise<QcResult> {
  const { transaction, services, actor, params } = context;
  const { note, photoIds } = context.body;
  const { id: resultId, title, fix } = await lockPunchItem(context);
  if (fix) throw new ApiError("already_fixed");
  const documents = await readJobDocuments(transaction, services.settings, params.id, photoIds);
  assertJobPhotos(documents, photoIds, "photoIds");

  await transaction
    .insertInto("qcFixes")
    .values({ resultId, companyId: actor.companyId, note, fixedBy: actor.userId })
    .execute();
  await sql`
    insert into qc_fix_photos (company_id, result_id, document_id, sort_index)
    select ${actor.companyId}, ${resultId}, id, sort_index
    from unnest(${photoIds}::uuid[]) with ordinality as photo (id, sort_index)
  `.execute(transaction);
  await recordJobActivity(context, params.id, [
    { kind: "punch_item_fixed", payload: { title, note } },
  ]);
  return readPunchItem(context);
}

export async function deleteFix(context: DeleteContext): Promise<QcResult> {
  const punchItem = await lockPunchItem(context);
  if (!punchItem.fix) throw new ApiError("invalid_state");

  await context.transaction.deleteFrom("qcFixes").where("resultId", "=", punchItem.id).execute();
  await recordJobActivity(context, context.params.id, [
    { kind: "punch_item_reopened", payload: { title: punchItem.title } },
  ]);
  return { ...punchItem, fix: null };
}

async function lockPunchItem(context: CreateContext | DeleteContext): Promise<QcResult> {
  const job = await lockVisibleJob(context, context.params.id);
  assertCanChangeFixes(context.actor, job);
  return readPunchItem(context);
}

async function readPunchItem({
  transaction,
  services,
  params,
}: CreateContext | DeleteContext): Promise<QcResult> {
  const reviews = await readQcReviews(transaction, services.settings, params.id);
  return getPunchItem(reviews, params.resultId);
}
