import type { ArabicCatalog } from "../catalog-types";
import type { qc as english } from "../en/qc";

export const qc: ArabicCatalog<typeof english> = {
  title: "فحص الجودة",
  notes: "الملاحظات",
  notesHint: "مطلوبة عند الرفض، ويطّلع عليها الفريق.",
  approve: "اعتماد",
  reject: "رفض",
  confirmTitle: "اعتماد {{title, isolate}}؟",
  confirmMessage: "سيصبح المشروع مكتملًا، ولا يمكن التراجع عن ذلك.",
  approved: "اعتُمد المشروع",
  rejected: "أُعيد المشروع إلى الفريق",
  notInQcTitle: "لا شيء للفحص",
  notInQcMessage: "هذا المشروع ليس بانتظار فحص الجودة.",
  notInspectorMessage: "اعتماد المشروع ورفضه من صلاحية مفتش الجودة وحده.",
  openJob: "فتح المشروع",
  errors: {
    rejection_notes_required: "اكتب للفريق ما يجب إصلاحه، في {{min, integer}} أحرف على الأقل.",
  },
};
