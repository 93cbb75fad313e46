import type { ArabicCatalog } from "../catalog-types";
import type { labels as english } from "../en/labels";

export const labels: ArabicCatalog<typeof english> = {
  title: "طباعة الملصقات",
  printOne: "طباعة ملصق",
  description: "ملصقات QR على ورق لاصق بمقاس A4 أو Letter",
  documentTitle: "الملصقات",
  search: { material: "ابحث بالاسم أو رمز الصنف", equipment: "ابحث بالاسم أو الرقم التسلسلي" },
  selectAll: "تحديد الكل",
  selectedCount: "المحدد: {{selectedCount, integer}}",
  limitReached:
    "الحد الأقصى لعدد الملصقات في الملف {{max, integer}}. اطبع هذه أولًا ثم ابحث عن الباقي.",
  emptyTitle: "لا يوجد ما يُطبع له ملصق بعد",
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
  startPosition: "أول ملصق فارغ",
  position: "الملصق {{position, integer}}",
  printHint: "اطبع بالحجم الفعلي (١٠٠٪) دون ملاءمة الصفحة.",
};
