import type { ArabicCatalog } from "../catalog-types";
import type { scanning as english } from "../en/scanning";

export const scanning: ArabicCatalog<typeof english> = {
  scan: "مسح الرمز",
  code: "الباركود أو رمز الصنف أو الرقم التسلسلي",
  submitCode: "استخدام هذا الرمز",
  searchByName: "البحث بالاسم",
  offline: "لا يمكن البحث بالرمز حتى تعود الشبكة. جرّب قائمة المخزون أو المعدات.",
  keyboard: {
    title: "امسح الرمز أو اكتبه",
    message: "يعمل هنا أي قارئ باركود سلكي أو لاسلكي. بعد الكتابة اضغط مفتاح الإدخال.",
  },
  camera: {
    hint: "وجّه الكاميرا نحو الملصق أو الباركود.",
    torchOn: "تشغيل الإضاءة",
    torchOff: "إطفاء الإضاءة",
    deniedTitle: "إذن الكاميرا غير مفعّل",
    deniedMessage: "اسمح باستخدام الكاميرا لقراءة الملصقات، أو اكتب الرمز أدناه.",
    allow: "السماح بالكاميرا",
    failed: "تعذّر تشغيل الكاميرا. أعد المحاولة أو اكتب الرمز أدناه.",
  },
  result: {
    unknown: "لا يوجد صنف أو معدّة بهذا الرمز.",
    unknownLabel: "هذا الملصق لصنف أو معدّة حُذفت، أو تتبع شركة أخرى، أو لا يسمح دورك بعرضها.",
    unreadable: "رمز غير صالح. امسح ملصقًا أو باركود، أو اكتب رمز الصنف أو الرقم التسلسلي.",
    ambiguousTitle: "أيّها المقصود؟",
    material: "صنف، الرمز {{sku, isolate}}",
    equipment: "معدّة، الرقم التسلسلي {{serial, isolate}}",
    added: "أُضيف",
    alreadyAdded: "موجود في القائمة",
    outOfStock: "لا رصيد له في هذا المستودع",
    notMaterial: "هذه معدّة، ولا تُضاف هنا إلا أصناف المخزون.",
  },
  barcodes: {
    title: "الباركود",
    empty: "اربط الباركود المطبوع على العبوة للوصول إلى الصنف بمسحه.",
    add: "ربط باركود",
    linkToItem: "ربط بصنف",
    linked: "رُبط الباركود بالصنف {{name, isolate}}",
    unlink: "فك الربط",
    unlinkNamed: "فك ربط {{code, isolate}}",
    unlinkTitle: "فك ربط هذا الباركود؟",
    unlinkMessage: "لن يظهر الصنف {{name, isolate}} بعد الآن عند مسح الرمز {{code, isolate}}.",
  },
  errors: {
    duplicate_barcode: "هذا الرمز مستخدم لصنف آخر.",
    barcode_is_label: "هذا من ملصقات التطبيق. امسح باركود الشركة المصنّعة.",
    too_many_barcodes: "بلغ الصنف الحد الأقصى من رموز الباركود. فُكّ ربط أحدها أولًا.",
  },
};
