import type { Locale } from "@ridgeboard/domain/accounts/preferences";

/** Copied into a company's checklist, where the titles become the company's own text. */
export const STARTER_CHECKLISTS: Readonly<Record<Locale, readonly string[]>> = {
  en: [
    "Deck is sound, dry and fastened",
    "Underlayment covers the deck with full laps",
    "Drip edge and edge metal are secure",
    "Roof covering is straight and undamaged",
    "Fasteners are seated, with none exposed",
    "Membrane seams and laps are sealed",
    "Valleys are lined and clear",
    "Wall and chimney flashing is sealed",
    "Pipes, vents and skylights are watertight",
    "Ridge caps and copings are secure",
    "Roof ventilation is unobstructed",
    "Gutters and drains flow, with no ponding",
    "Site is clear of nails and debris",
    "Customer's property is undamaged",
  ],
  ar: [
    "أرضية السطح سليمة وجافة ومثبّتة",
    "الطبقة التحتية تغطي السطح بتراكب كافٍ",
    "حواف التنقيط والحواف المعدنية مثبّتة بإحكام",
    "غطاء السطح مستقيم وخالٍ من التلف",
    "المسامير والبراغي محكمة وغير مكشوفة",
    "وصلات لفائف العزل ملحومة بالكامل",
    "مجاري التقاء الميول مبطّنة ونظيفة",
    "العزل عند الجدران والمداخن محكم",
    "لا تسرّب حول الأنابيب والفتحات والمناور",
    "أغطية القمة والدراوي مثبّتة بإحكام",
    "فتحات تهوية السطح غير مسدودة",
    "المزاريب والمصارف سالكة ولا تتجمّع المياه",
    "الموقع خالٍ من المسامير والمخلّفات",
    "ممتلكات العميل سليمة",
  ],
};
