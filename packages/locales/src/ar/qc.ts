import type { ArabicCatalog } from "../catalog-types";
import type { qc as english } from "../en/qc";

export const qc: ArabicCatalog<typeof english> = {
  errors: {
    rejection_notes_required: "اكتب للفريق ما يجب إصلاحه، في {{min, integer}} أحرف على الأقل.",
  },
};
