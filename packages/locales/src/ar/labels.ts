import type { ArabicCatalog } from "../catalog-types";
import type { labels as english } from "../en/labels";

export const labels: ArabicCatalog<typeof english> = {
  title: "طباعة الملصقات",
  printOne: "طباعة ملصق",
  description: "رموز QR على ورق لاصق",
  documentTitle: "الملصقات",
  search: { material: "ابحث بالاسم أو رمز الصنف", equipment: "ابحث بالاسم أو الرقم التسلسلي" },
  selectAll: "تحديد الكل",
  clearSelection: "إلغاء التحديد",
  selectedCount_zero: "لم يُحدَّد شيء",
  selectedCount_one: "ملصق واحد",
  selectedCount_two: "ملصقان",
  selectedCount_few: "{{count, integer}} ملصقات",
  selectedCount_many: "{{count, integer}} ملصقًا",
  selectedCount_other: "{{count, integer}} ملصق",
  limitReached:
    "الحد الأقصى لعدد الملصقات في الملف {{max, integer}}. اطبع هذه أولًا ثم ابحث عن الباقي.",
  emptyTitle: "لا توجد ملصقات للطباعة بعد",
  emptyMessage: {
    material: "أضف أصنافًا إلى المخزون، ثم اطبع ملصقاتها من هنا.",
    equipment: "أضف المعدات، ثم اطبع ملصقاتها من هنا.",
  },
  summary: "الملصقات: {{labelCount, integer}}، الأوراق: {{sheetCount, integer}}",
  sheet: "ورق الملصقات",
  sheets: { a4: "مقاس A4، فيه ٢١ ملصقًا", letter: "مقاس Letter، فيه ٣٠ ملصقًا" },
  sheetHints: {
    a4: "٦٣٫٥ × ٣٨٫١ مم، مثل Avery L7160",
    letter: "٦٦٫٧ × ٢٥٫٤ مم، مثل Avery 5160",
  },
  partlyUsed: "الورقة الأولى مستعملة جزئيًا",
  startPosition: "أول ملصق غير مستعمل",
  position: "الملصق {{position, integer}}",
  printHint: "اطبع بالحجم الفعلي (١٠٠٪) دون ملاءمة الصفحة.",
};
