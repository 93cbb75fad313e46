import type { ArabicCatalog } from "../catalog-types";
import type { dashboard as english } from "../en/dashboard";

export const dashboard: ArabicCatalog<typeof english> = {
  totalJobs: "إجمالي المشاريع",
  activeJobs: "المشاريع النشطة",
  completedJobs: "المشاريع المكتملة",
  overallCost: "التكلفة الإجمالية",
  recentJobs: "أحدث المشاريع",
  seeAll: "عرض الكل",
  seeAllOf: "عرض الكل: {{group}}",
  waiting: {
    title: "بانتظارك",
    rejectedJobs: "مرفوضة في فحص الجودة",
    jobsToInspect: "جاهزة للفحص",
    todayJobs: "مشاريع اليوم",
    equipmentRequests: "طلبات استلام المعدات",
    overdueEquipment: "معدات متأخرة",
    heldEquipment: "عهدتك ومواعيد إرجاعها",
    lateJobs: "مشاريع تأخر بدؤها",
    lowStock: "مخزون منخفض",
  },
  setup: {
    title: "جهّز شركتك",
    description: "أكمل هذه الخطوات ثم أنشئ أول مشروع.",
    progress: "تقدّم التجهيز",
    stepsLeft_zero: "اكتملت الخطوات",
    stepsLeft_one: "بقيت خطوة واحدة",
    stepsLeft_two: "بقيت خطوتان",
    stepsLeft_few: "بقيت {{count, integer}} خطوات",
    stepsLeft_many: "بقيت {{count, integer}} خطوة",
    stepsLeft_other: "بقيت {{count, integer}} خطوة",
    warehouse: { title: "أضف مستودعًا", description: "ساحة أو ورشة أو شاحنة يُحفظ فيها المخزون." },
    materials: { title: "أضف المواد", description: "أصناف مخزونك بأسعارها وكمياتها." },
    team: { title: "ادعُ فريقك", description: "العمال، ومفتش جودة يعتمد المشاريع." },
  },
  errors: {},
};
