import type { ArabicCatalog } from "../catalog-types";
import type { settings as english } from "../en/settings";

export const settings: ArabicCatalog<typeof english> = {
  companyGroup: "الشركة",
  settingsGroup: "الإعدادات",
  accountGroup: "الحساب",
  language: "اللغة",
  languages: { en: "English", ar: "العربية" },
  theme: "المظهر",
  themes: { system: "حسب الجهاز", light: "فاتح", dark: "داكن" },
  signOut: "تسجيل الخروج",
  signOutTitle: "تسجيل الخروج من هذا الجهاز؟",
  signOutMessage:
    "ستُحذف من الجهاز البيانات المحفوظة والمسودات غير المكتملة، ويلزم اتصال بالشبكة لتسجيل الدخول من جديد.",
};
