import { checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import { qcRoutes } from "@ridgeboard/domain/qc/qc-routes";

import { implementCommand } from "../../platform/http/command";
import { implementRoute } from "../../platform/http/endpoint";
import type { ServerModule } from "../../platform/server-module";
import {
  addStarterItems,
  archiveChecklistItem,
  createChecklistItem,
  updateChecklistItem,
} from "./change-checklist";
import { createFix, deleteFix } from "./change-fix";
import { createQcReview } from "./create-qc-review";
import { getChecklist } from "./get-checklist";
import { listQcReviews } from "./list-qc-reviews";

export const qcModule: ServerModule = {
  endpoints: [
    implementRoute(checklistRoutes.getChecklist, ({ database, actor }) =>
      getChecklist(database, actor.companyId),
    ),
    implementCommand(checklistRoutes.addStarterItems, addStarterItems),
    implementCommand(checklistRoutes.createChecklistItem, createChecklistItem),
    implementCommand(checklistRoutes.updateChecklistItem, updateChecklistItem),
    implementCommand(checklistRoutes.archiveChecklistItem, archiveChecklistItem),
    implementRoute(qcRoutes.listQcReviews, listQcReviews),
    implementCommand(qcRoutes.createQcReview, createQcReview),
    implementCommand(qcRoutes.createFix, createFix),
    implementCommand(qcRoutes.deleteFix, deleteFix),
  ],
};
