import type { ArabicCatalog } from "../catalog-types";
import type { notifications as english } from "../en/notifications";

export const notifications: ArabicCatalog<typeof english> = {
  title: "الإشعارات",
  bellLabel_zero: "الإشعارات، لا جديد",
  bellLabel_one: "الإشعارات، إشعار واحد غير مقروء",
  bellLabel_two: "الإشعارات، إشعاران غير مقروءين",
  bellLabel_few: "الإشعارات، {{count, integer}} إشعارات غير مقروءة",
  bellLabel_many: "الإشعارات، {{count, integer}} إشعارًا غير مقروء",
  bellLabel_other: "الإشعارات، {{count, integer}} إشعار غير مقروء",
  badgeOverflow: "{{limit, integer}}+",
  unread: "غير مقروء",
  columns: { subject: "الموضوع", message: "الإشعار", at: "الوقت" },
  markAllRead: "تحديد الكل كمقروء",
  emptyTitle: "لا توجد إشعارات بعد",
  emptyMessage: "تظهر هنا مستجدات مشاريعك وفحص الجودة والمعدات.",
  permission: {
    title: "الإشعارات متوقفة على هذا الجهاز",
    requestable: "فعّلها لتصلك مستجدات المشاريع وفحص الجودة والمعدات أولًا بأول.",
    denied: "تبقى الإشعارات متاحة داخل التطبيق. لتصلك التنبيهات، اسمح بها من إعدادات الهاتف.",
    deniedInBrowser:
      "تبقى الإشعارات متاحة داخل التطبيق. لتصلك التنبيهات، اسمح بها من إعدادات الموقع في المتصفح.",
    turnOn: "تفعيل",
  },
  events: {
    job_assigned: "أُضفت إلى الفريق بواسطة {{actorName, isolate}}.",
    job_updated: "عُدّلت بيانات المشروع بواسطة {{actorName, isolate}}.",
    job_started: "سُجّل بدء العمل بواسطة {{actorName, isolate}}.",
    job_sent_to_qc: "أُرسل المشروع إلى فحص الجودة بواسطة {{actorName, isolate}}.",
    qc_approved: "اكتمل المشروع باعتماد من {{actorName, isolate}}.",
    qc_rejected: "رُفض المشروع في فحص الجودة بقرار من {{actorName, isolate}}.",
    equipment_requested: "طلب استلام من {{actorName, isolate}} حتى {{date}}.",
    equipment_approved: "اعتُمد طلبك بواسطة {{actorName, isolate}}. موعد الإرجاع {{date}}.",
    equipment_declined: "رُفض طلبك لاستلام المعدّة.",
    equipment_return_date_changed: "عُدّل موعد الإرجاع إلى {{date}} بواسطة {{actorName, isolate}}.",
    equipment_checked_in: "سُجّل استردادها بتوقيع {{actorName, isolate}}، ولم تعد في عهدتك.",
    equipment_returned_damaged: "أُرجعت تالفة، وهي الآن قيد الصيانة.",
    equipment_due_tomorrow: "تذكير: موعد إرجاعها {{date}}.",
    equipment_overdue: "متأخرة. كان موعد إرجاعها {{date}}.",
    stock_low:
      "المخزون منخفض في {{warehouseName, isolate}}: المتبقي {{quantity}} {{unit, isolate}}.",
  },
  quotedNotes: "«{{notes, isolate}}»",
};
