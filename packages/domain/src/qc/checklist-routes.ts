import { z } from "zod";

import { localeSchema } from "../accounts/preferences";
import { ADMIN_ACCESS, requirePermission } from "../api/access";
import { idParams } from "../api/request-fields";
import { emptyResponse } from "../api/response-fields";
import { defineRoute } from "../api/route";
import { checklistItemSchema, itemTitleField } from "./qc-schemas";

const checklistSchema = z.object({ items: z.array(checklistItemSchema) });

export type Checklist = z.infer<typeof checklistSchema>;

export const checklistRoutes = {
  getChecklist: defineRoute({
    method: "GET",
    path: "/checklist",
    summary: "Get the company's QC checklist, in order",
    access: requirePermission("jobs", "view"),
    topics: ["checklist"],
    response: checklistSchema,
  }),
  addStarterItems: defineRoute({
    method: "POST",
    path: "/checklist/starter-items",
    summary: "Fill an empty checklist with the roofing starter list in `locale`",
    access: ADMIN_ACCESS,
    topics: ["checklist"],
    body: z.object({ locale: localeSchema }),
    response: checklistSchema,
  }),
  createChecklistItem: defineRoute({
    method: "POST",
    path: "/checklist/items",
    summary: "Append an item to the checklist",
    access: ADMIN_ACCESS,
    topics: ["checklist"],
    body: z.object({ title: itemTitleField }),
    response: checklistItemSchema,
  }),
  updateChecklistItem: defineRoute({
    method: "PATCH",
    path: "/checklist/items/:id",
    summary: "Change an item's title, or move it to the zero-based `index`",
    access: ADMIN_ACCESS,
    topics: ["checklist"],
    params: idParams,
    body: z.object({ title: itemTitleField, index: z.int32().min(0) }).partial(),
    response: checklistItemSchema,
  }),
  archiveChecklistItem: defineRoute({
    method: "DELETE",
    path: "/checklist/items/:id",
    summary: "Remove an item from the checklist; past reviews keep it",
    access: ADMIN_ACCESS,
    topics: ["checklist"],
    params: idParams,
    response: emptyResponse,
  }),
};
