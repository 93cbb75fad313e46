import { ApiError } from "@ridgeboard/domain/errors/api-error";
import type { Checklist, checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { type ChecklistItem, MAX_CHECKLIST_ITEM_COUNT } from "@ridgeboard/domain/qc/qc-schemas";
import { STARTER_CHECKLISTS } from "@ridgeboard/locales/starter-checklists";
import { sql, type Updateable } from "kysely";

import type { CommandContext, CompanyTransactionContext } from "../../platform/http/command";
import { lockCompany } from "../people/lock-company";
import { getChecklist } from "./get-checklist";
import type { QcTables } from "./tables";

export async function addStarterItems(
  context: CommandContext<typeof checklistRoutes.addStarterItems>,
): Promise<Checklist> {
  const { transaction, actor, body } = context;
  const { items } = await lockChecklist(context);
  if (items.length > 0) throw new ApiError("checklist_not_empty");

  await sql`
    insert into checklist_items (company_id, title, sort_index)
    select ${actor.companyId}, title, sort_index
    from unnest(${STARTER_CHECKLISTS[body.locale]}::text[]) with ordinality as item (title, sort_index)
  `.execute(transaction);
  return getChecklist(transaction, actor.companyId);
}

export async function createChecklistItem(
  context: CommandContext<typeof checklistRoutes.createChecklistItem>,
): Promise<ChecklistItem> {
  const { transaction, actor, body } = context;
  const { items } = await lockChecklist(context);
  if (items.length >= MAX_CHECKLIST_ITEM_COUNT) {
    throw new ApiError("checklist_full", { values: { max: MAX_CHECKLIST_ITEM_COUNT } });
  }

  const sortIndex = sql<number>`(
    select coalesce(max(sort_index), 0) + 1 from checklist_items
    where company_id = ${actor.companyId} and not archived
  )`;
  return transaction
    .insertInto("checklistItems")
    .values({ companyId: actor.companyId, title: body.title, sortIndex })
    .returning(["id", "title"])
    .executeTakeFirstOrThrow();
}

export async function updateChecklistItem(
  context: CommandContext<typeof checklistRoutes.updateChecklistItem>,
): Promise<ChecklistItem> {
  const { title, index } = context.body;
  const { items } = await lockChecklist(context);
  const item = getItem(items, context.params.id);

  if (title !== undefined) await saveItem(context, item.id, { title });
  if (index !== undefined) {
    const orderedItems = items.filter(({ id }) => id !== item.id);
    orderedItems.splice(index, 0, item);
    await saveOrder(context, orderedItems);
  }
  return { id: item.id, title: title ?? item.title };
}

export async function archiveChecklistItem(
  context: CommandContext<typeof checklistRoutes.archiveChecklistItem>,
): Promise<Record<string, never>> {
  const { items } = await lockChecklist(context);
  const item = getItem(items, context.params.id);
  await saveItem(context, item.id, { archived: true });
  return {};
}

async function lockChecklist({
  transaction,
  actor,
}: CompanyTransactionContext): Promise<Checklist> {
  await lockCompany(transaction, actor.companyId);
  return getChecklist(transaction, actor.companyId);
}

function getItem(items: readonly ChecklistItem[], itemId: string): ChecklistItem {
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw new ApiError("not_found");
  return item;
}

async function saveItem(
  { transaction }: CompanyTransactionContext,
  itemId: string,
  columns: Updateable<QcTables["checklistItems"]>,
): Promise<void> {
  await transaction.updateTable("checklistItems").set(columns).where("id", "=", itemId).execute();
}

async function saveOrder(
  { transaction }: CompanyTransactionContext,
  orderedItems: readonly ChecklistItem[],
): Promise<void> {
  const orderedIds = orderedItems.map(({ id }) => id);
  await sql`
    update checklist_items set sort_index = item.sort_index
    from unnest(${orderedIds}::uuid[]) with ordinality as item (id, sort_index)
    where checklist_items.id = item.id and checklist_items.sort_index <> item.sort_index
  `.execute(transaction);
}
