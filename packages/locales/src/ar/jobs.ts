import type { ArabicCatalog } from "../catalog-types";
import type { jobs as english } from "../en/jobs";

export const jobs: ArabicCatalog<typeof english> = {
  statuses: { created: "جديد", in_progress: "قيد التنفيذ", qc: "فحص الجودة", completed: "مكتمل" },
  errors: {
    invalid_phone: "أدخل رقم هاتف صحيحًا، مثل 0501234567.",
    version_conflict: "تغيّر هذا المشروع؛ أعد تحميله",
    completed_job_not_deletable: "المشروع المكتمل يبقى في السجل ولا يمكن حذفه.",
    job_has_unreturned_materials: "ما زالت هناك مواد مصروفة لهذا المشروع. أرجعها أولًا.",
  },
};
