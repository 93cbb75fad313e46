import type { ArabicCatalog } from "../catalog-types";
import type { warehouses as english } from "../en/warehouses";

export const warehouses: ArabicCatalog<typeof english> = {
  location: "الموقع",
  locationLabel: "الموقع (اختياري)",
  locationHint: "اكتب العنوان أو رقم الشاحنة.",
  search: "ابحث في المستودعات",
  add: "إضافة مستودع",
  addFirst: "إضافة أول مستودع",
  added: "أُضيف المستودع",
  edit: "تعديل المستودع",
  editNamed: "تعديل {{name, isolate}}",
  saved: "حُفظ المستودع",
  archiveNamed: "أرشفة {{name, isolate}}",
  archiveMessage: "لن يظهر في خيارات المخزون والمشاريع، وسيبقى اسمه في السجلات السابقة.",
  archived: "أُرشف المستودع",
  emptyTitle: "لا توجد مستودعات بعد",
  emptyMessage: "أضف كل ساحة أو ورشة أو شاحنة تُخزَّن فيها المواد.",
  errors: {
    warehouse_has_stock: "ما زال في المستودع مخزون. حوّله إلى مستودع آخر أولًا.",
    warehouse_has_equipment: "ما زالت في المستودع معدات. انقلها إلى مستودع آخر أولًا.",
    warehouse_has_returnable_stock:
      "صُرفت من هذا المستودع مواد لمشروع لم يكتمل. أرجعها أو أكمل المشروع أولًا.",
  },
};
