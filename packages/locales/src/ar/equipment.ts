import type { equipment as english } from "../en/equipment";
import type { ArabicCatalog } from "../catalog-types";

export const equipment: ArabicCatalog<typeof english> = {
  errors: {
    duplicate_serial: "هذا الرقم التسلسلي مسجّل لمعدّة أخرى.",
    equipment_unavailable: "لم تعد هذه المعدّة متاحة. اطلبها عند عودتها.",
    equipment_assigned: "ما زالت هذه المعدّة في العهدة. سجّل إرجاعها أولًا.",
    duplicate_request: "سبق أن طلبت هذه المعدّة.",
    request_closed: "سبق البتّ في هذا الطلب أو سحبه.",
    return_date_past: "اختر تاريخ اليوم أو تاريخًا بعده.",
    signature_blank: "وقّع داخل الإطار أولًا.",
    signature_not_png: "تعذّرت قراءة التوقيع. حاول مرة أخرى.",
    signature_too_large: "حجم التوقيع أكبر من المسموح. امسحه ووقّع من جديد.",
  },
};
