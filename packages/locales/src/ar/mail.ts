import type { ArabicCatalog } from "../catalog-types";
import type { mail as english } from "../en/mail";

export const mail: ArabicCatalog<typeof english> = {
  footer: "يجمع Ridgeboard مشاريع مقاولي الأسطح وموادهم ومعداتهم في مكان واحد.",
  codeExpiry: "الرمز صالح لمرة واحدة ولمدة {{minutes, integer}} دقائق. لا تشاركه مع أحد.",
  codes: {
    sign_in: {
      subject: "رمز تسجيل الدخول إلى Ridgeboard",
      heading: "رمز تسجيل الدخول",
      body: "أدخل هذا الرمز في Ridgeboard لإتمام تسجيل الدخول.",
      warning: "إن لم يكن هذا الطلب منك فهناك من يعرف كلمة مرورك. غيّرها الآن.",
    },
    registration: {
      subject: "أكّد بريدك الإلكتروني في Ridgeboard",
      heading: "أكّد بريدك الإلكتروني",
      body: "أدخل هذا الرمز في Ridgeboard لإنشاء شركتك.",
      warning: "إن لم يكن هذا الطلب منك فتجاهل الرسالة. لم يُنشأ أي حساب.",
    },
    password_reset: {
      subject: "رمز إعادة تعيين كلمة المرور في Ridgeboard",
      heading: "إعادة تعيين كلمة المرور",
      body: "أدخل هذا الرمز في Ridgeboard، ثم اختر كلمة مرور جديدة.",
      warning: "إن لم يكن هذا الطلب منك فتجاهل الرسالة. ستبقى كلمة مرورك كما هي.",
    },
  },
  accountExists: {
    subject: "لديك حساب في Ridgeboard بالفعل",
    heading: "لديك حساب بالفعل",
    body: "وصلنا طلب لإنشاء شركة بهذا البريد. لإضافة شركة، سجّل الدخول وأضفها من قائمة شركاتك.",
    action: "تسجيل الدخول",
    warning: "إن لم يكن هذا الطلب منك فتجاهل الرسالة. لم يتغيّر شيء في حسابك.",
  },
  passwordChanged: {
    subject: "تغيّرت كلمة مرورك في Ridgeboard",
    heading: "تغيّرت كلمة مرورك",
    body: "أصبحت لحسابك كلمة مرور جديدة، وسُجّل خروجك من أجهزتك الأخرى. إن كان التغيير منك فلا حاجة إلى أي إجراء.",
    warning: "إن لم يكن التغيير منك فأعد تعيين كلمة المرور الآن وأبلغ مدير شركتك.",
    action: "إعادة تعيين كلمة المرور",
  },
};
