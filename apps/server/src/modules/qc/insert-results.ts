import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { QcResultInput, qcRoutes } from "@ridgeboard/domain/qc/qc-routes";
import { assertJobPhotos } from "@ridgeboard/domain/qc/qc-rules";
import { sql } from "kysely";

import { isOneOf } from "../../platform/database/conditions";
import type { CommandContext } from "../../platform/http/command";
import { readJobDocuments } from "../documents/document-queries";

type ReviewContext = CommandContext<typeof qcRoutes.createQcReview>;

/** Stores `body.results`. The caller holds the job's lock, which also blocks deleting a photo. */
export async function insertResults(context: ReviewContext, reviewId: string): Promise<void> {
  const { transaction, actor, body } = context;
  if (body.results.length === 0) return;
  await assertResultPhotos(context);
  const results = await addDefaultTitles(context);

  await sql`
    with input as materialized (
      select gen_random_uuid() as id, value as result, ordinality as sort_index
      from jsonb_array_elements(${JSON.stringify(results)}) with ordinality
    ), inserted_results as (
      insert into qc_results (id, company_id, review_id, item_id, sort_index, title, outcome, note)
      select id, ${actor.companyId}, ${reviewId}, (result ->> 'itemId')::uuid, sort_index,
        result ->> 'title', result ->> 'outcome', result ->> 'note'
      from input
    )
    insert into qc_result_photos (company_id, result_id, document_id, sort_index)
    select ${actor.companyId}, input.id, photo.id::uuid, photo.sort_index
    from input,
      jsonb_array_elements_text(result -> 'photoIds') with ordinality as photo (id, sort_index)
  `.execute(transaction);
}

async function assertResultPhotos({
  transaction,
  services,
  params,
  body,
}: ReviewContext): Promise<void> {
  const allPhotoIds = body.results.flatMap(({ photoIds }) => photoIds);
  const documents = await readJobDocuments(transaction, services.settings, params.id, allPhotoIds);
  body.results.forEach(({ photoIds }, index) =>
    assertJobPhotos(documents, photoIds, `results.${index}.photoIds`),
  );
}

/** Accepts archived items, because an admin can remove one during an inspection. */
async function addDefaultTitles({
  transaction,
  actor,
  body,
}: ReviewContext): Promise<QcResultInput[]> {
  const itemIds = body.results.map(({ itemId }) => itemId);
  const items = await transaction
    .selectFrom("checklistItems")
    .select(["id", "title"])
    .where("companyId", "=", actor.companyId)
    .where(isOneOf("id", itemIds))
    .execute();

  return body.results.map((result, index) => {
    const item = items.find(({ id }) => id === result.itemId);
    if (!item) throw createFieldError(`results.${index}.itemId`, "not_found");
    return { ...result, title: result.title ?? item.title };
  });
}
