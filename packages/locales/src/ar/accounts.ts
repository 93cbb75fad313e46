import type { ArabicCatalog } from "../catalog-types";
import type { accounts as english } from "../en/accounts";

export const accounts: ArabicCatalog<typeof english> = {
  errors: {
    weak_password: "استخدم ٨ أحرف على الأقل، بينها رقم.",
    wrong_password: "هذه ليست كلمة مرورك الحالية.",
    incomplete_code: "أدخل جميع أرقام الرمز الوارد في الرسالة.",
    invalid_credentials: "البريد الإلكتروني أو كلمة المرور غير صحيحة.",
    wrong_code: "الرمز غير صحيح. راجع أحدث رسالة وحاول مجددًا.",
    code_expired: "انتهت صلاحية الرمز. اطلب رمزًا جديدًا للمتابعة.",
    challenge_expired: "انتهت المهلة. ارجع وابدأ من جديد.",
    web_link_expired: "انتهت صلاحية هذا الرابط أو سبق استخدامه.",
    sign_up_closed: "إنشاء الشركات غير متاح هنا. اطلب دعوة من مسؤول شركتك.",
    account_exists: "لهذا البريد حساب بالفعل. سجّل الدخول ثم أضف الشركة.",
    code_locked: "أُقفل هذا الرمز لكثرة المحاولات الخاطئة. اطلب رمزًا جديدًا للمتابعة.",
    account_locked: "أُقفل الدخول مؤقتًا لكثرة المحاولات الخاطئة. حاول بعد {{minutes, integer}} د.",
  },
};
