import type { people as english } from "../en/people";
import type { ArabicCatalog } from "../catalog-types";

export const people: ArabicCatalog<typeof english> = {
  errors: {
    invalid_currency: "اختر عملة من القائمة.",
    invalid_time_zone: "اختر منطقة زمنية من القائمة، كأقرب مدينة إليك.",
    invitation_invalid: "انتهت مدة هذه الدعوة، أو أُلغيت، أو سبق استخدامها.",
    already_member: "هذا الشخص عضو في الشركة بالفعل.",
    member_deactivated: "حساب هذا الشخص موقوف. أعد تفعيله من قائمة الموظفين.",
    duplicate_role_name: "يوجد دور آخر بهذا الاسم.",
    role_in_use: "هذا الدور مستخدم. انقل أصحابه إلى دور آخر وألغِ دعواته أولًا.",
    role_built_in: "لا يمكن حذف الأدوار الأساسية ولا تغيير أسمائها.",
    admin_role_locked: "يملك المسؤول جميع الصلاحيات دائمًا.",
    last_admin: "لا بد من مسؤول نشط في {{companyName, isolate}}. عيّن مسؤولًا آخر أولًا.",
  },
};
