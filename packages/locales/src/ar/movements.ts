import type { ArabicCatalog } from "../catalog-types";
import type { movements as english } from "../en/movements";

export const movements: ArabicCatalog<typeof english> = {
  errors: {
    job_materials_locked: "اكتمل هذا المشروع، فلا يمكن تعديل مواده.",
    net_quantity_changed: "سجّل شخص آخر حركة على هذه المادة للتو. راجع الكمية الجديدة.",
    plan_changed: "عدّل شخص آخر هذه الخطة أثناء عملك عليها.",
    warehouse_not_on_job: "لم يعد هذا المستودع ضمن مستودعات المشروع.",
    planned_material_deleted: "حُذف هذا الصنف من المخزون. أزِله من الخطة.",
    return_exceeds_net: "الكمية أكبر من المصروف لهذا المشروع.",
  },
};
