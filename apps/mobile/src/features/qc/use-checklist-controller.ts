import { type Checklist, checklistRoutes } from "@ridgeboard/domain/qc/checklist-routes";
import type { ChecklistItem } from "@ridgeboard/domain/qc/qc-schemas";
import { useState } from "react";

import { type QueryStatus, useApiQuery } from "../../api/use-api-query";
import { useCanCall } from "../../state/use-session";

type ChecklistDialog =
  { readonly kind: "add" } | { readonly kind: "edit" | "remove"; readonly item: ChecklistItem };

interface ChecklistController {
  readonly query: QueryStatus<Checklist>;
  readonly canEdit: boolean;
  readonly dialog: ChecklistDialog | null;
  readonly openDialog: (dialog: ChecklistDialog) => void;
  readonly closeDialog: () => void;
}

export function useChecklistController(): ChecklistController {
  const canEdit = useCanCall(checklistRoutes.createChecklistItem);
  const query = useApiQuery(checklistRoutes.getChecklist, {}, { enabled: canEdit });
  const [dialog, setDialog] = useState<ChecklistDialog | null>(null);
  return { query, canEdit, dialog, openDialog: setDialog, closeDialog: () => setDialog(null) };
}
