import type { ArabicCatalog } from "../catalog-types";
import type { mail as english } from "../en/mail";

export const mail: ArabicCatalog<typeof english> = {
  footer: "يجمع Ridgeboard مشاريع شركات الأسقف وموادها ومعداتها في مكان واحد.",
  codeExpiry: "الرمز صالح لمرة واحدة ولمدة {{minutes, integer}} دقائق. لا تشاركه مع أحد.",
  codes: {
    sign_in: {
      subject: "رمز تسجيل الدخول إلى Ridgeboard",
      heading: "رمز تسجيل الدخول",
      body: "أدخل هذا الرمز في Ridgeboard لإتمام تسجيل الدخول.",
      warning: "إن لم تكن أنت، فهناك من يعرف كلمة مرورك. غيّرها الآن.",
    },
    registration: {
      subject: "أكّد بريدك الإلكتروني في Ridgeboard",
      heading: "أكّد بريدك الإلكتروني",
      body: "أدخل هذا الرمز في Ridgeboard لإنشاء شركتك.",
      warning: "إن لم تكن أنت، فتجاهل هذه الرسالة. لم يُنشأ أي شيء.",
    },
    password_reset: {
      subject: "رمز إعادة تعيين كلمة المرور في Ridgeboard",
      heading: "إعادة تعيين كلمة المرور",
      body: "أدخل هذا الرمز في Ridgeboard، ثم اختر كلمة مرور جديدة.",
      warning: "إن لم تكن أنت، فتجاهل هذه الرسالة. ستبقى كلمة مرورك كما هي.",
    },
  },
  accountExists: {
    subject: "لديك حساب في Ridgeboard بالفعل",
    heading: "لديك حساب بالفعل",
    body: "حاول أحدهم إنشاء شركة بهذا البريد. لإضافة شركة، سجّل الدخول وأضفها من قائمة شركاتك.",
    action: "تسجيل الدخول",
    warning: "إن لم تكن أنت، فتجاهل هذه الرسالة. لم يتغير شيء في حسابك.",
  },
  passwordChanged: {
    subject: "تغيّرت كلمة مرورك في Ridgeboard",
    heading: "تغيّرت كلمة مرورك",
    body: "أصبحت لحسابك كلمة مرور جديدة، وسُجّل خروجك من أجهزتك الأخرى. إن كنت أنت من غيّرها فلا يلزمك شيء.",
    warning: "إن لم تكن أنت، فأعد تعيين كلمة المرور الآن وأبلغ مدير شركتك.",
    action: "إعادة تعيين كلمة المرور",
  },
};
