import type { ArabicCatalog } from "../catalog-types";
import type { jobReport as english } from "../en/job-report";

export const jobReport: ArabicCatalog<typeof english> = {
  title: "تقرير المشروع",
  numberedTitle: "تقرير المشروع رقم {{number}}",
  copy: "لمن التقرير؟",
  copies: { customer: "نسخة العميل", office: "نسخة المكتب" },
  copyHints: {
    customer: "بلا أسعار أو ملاحظات داخلية، وتظهر فيها أوصاف الصور.",
    office: "كاملة، مع التكاليف وملاحظات الفحص وملاحظات الفريق.",
  },
  pdf: {
    page: "صفحة {{pageNumber, integer}} من {{pageCount, integer}}",
    customer: "العميل",
    started: "تاريخ البدء الفعلي",
    completed: "تاريخ الاكتمال",
    materials: "المواد",
    noMaterials: "لم تُستخدم أي مواد في هذا المشروع.",
    planned: "المخطط",
    used: "المستهلَك",
    totalCost: "إجمالي تكلفة المواد",
    roundingNote: "يُقرَّب الإجمالي مرة واحدة، لذا يختلف قليلًا عن مجموع البنود.",
    noReviews: "لم يُفحص هذا المشروع بعد.",
    notes: "الملاحظات",
    omittedNotes: "ملاحظات أقدم لم يتسع لها التقرير: {{noteCount, integer}}",
    photos: {
      before: "صور قبل العمل",
      during: "صور أثناء العمل",
      after: "صور بعد العمل",
      none: "صور أخرى",
    },
    omittedPhotos: "صور لم تُدرج في التقرير: {{photoCount, integer}}",
  },
};
