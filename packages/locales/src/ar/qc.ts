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
  outcomes: { pass: "مطابق", fail: "مخالف", not_applicable: "لا ينطبق" },
  decisions: { approved: "معتمد", rejected: "مرفوض" },
  activity: {
    punch_item_fixed: "أصلح {{actor, isolate}} البند «{{title, isolate}}»",
    punch_item_reopened: "أعاد {{actor, isolate}} فتح البند «{{title, isolate}}»",
  },
  errors: {
    approval_has_failures: "لا يمكن اعتماد مشروع فيه بنود مخالفة. غيّر نتيجتها أو ارفض المشروع.",
    fix_photo_required: "أضف صورة للإصلاح.",
    checklist_not_empty: "في قائمة الفحص بنود بالفعل.",
    already_fixed: "سبق تسجيل إصلاح هذا البند.",
    checklist_full: "قائمة الفحص ممتلئة. الحد الأقصى لعدد البنود {{max, integer}}.",
    photo_not_on_job: "إحدى هذه الصور لم تعد في المشروع. أزلها ثم أعد المحاولة.",
    rejection_notes_required: "اكتب للفريق ما يجب إصلاحه، في {{min, integer}} أحرف على الأقل.",
  },
};
