import type { ArabicCatalog } from "../catalog-types";
import type { inventory as english } from "../en/inventory";

export const inventory: ArabicCatalog<typeof english> = {
  errors: {
    duplicate_sku: "هذا الرمز مستخدم لصنف آخر.",
    stock_changed: "تغيّر المخزون في هذه الأثناء. راجع الرصيد الجديد ثم احفظ مرة أخرى.",
    insufficient_stock: "المخزون غير كافٍ",
    unit_fixed: "لا يمكن تغيير الوحدة بعد أول حركة على الصنف.",
    material_has_stock: "لا يُحذف الصنف إلا إذا كان رصيده صفرًا.",
    material_has_returnable_stock: "هناك مشروع غير مكتمل قد يُرجع هذا الصنف. أكمل المشروع أولًا.",
    same_warehouse: "اختر مستودعًا آخر.",
  },
};
