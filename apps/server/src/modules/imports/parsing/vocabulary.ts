import type { EquipmentCondition } from "@ridgeboard/domain/equipment/equipment-schemas";
import type { ImportField } from "@ridgeboard/domain/imports/import-rules";
import { foldSearchText } from "@ridgeboard/domain/text/search";

const MAX_TERM_LENGTH = 80;

export const CURRENCY_CODES = Intl.supportedValuesOf("currency");

/** A remark after a title, as in "Price (USD)", "Price USD" or "Qty [pcs]". */
const TITLE_SUFFIX = new RegExp(`[([].*|[ _](${CURRENCY_CODES.join("|")})$`, "is");
/** "Price (per 100)" and "Qty (x1000)" are not the figure of one unit. */
const MULTIPLIER = /(\bper|(?<!\p{N})\/|\bx|×|لكل)\s*(\p{N}[.,]?\p{N}|hundred|thousand|dozen)/iu;

/** Comma-separated titles by rank: "Unit price" is preferred to "Cost", which may be a line total. */
const COLUMN_TITLES: Record<ImportField, readonly string[]> = {
  name: [
    "item name, material name, product name, equipment name, tool name, asset name, اسم الصنف, اسم المادة, اسم المنتج, اسم المعدة, اسم الأداة",
    "name, الاسم",
    "item, material, product, article, equipment, tool, asset, الصنف, المادة, المنتج, المعدة, المعدات, الأداة",
    "description, item description, product description, material description, desc, الوصف, وصف الصنف, البيان",
  ],
  sku: [
    "sku, sku code, sku no, sku number, رمز الصنف",
    "item code, product code, material code, stock code, كود الصنف, رمز المادة, كود المادة, رمز المنتج, كود المنتج",
    "code, item no, item number, part no, part number, article no, article number, product no, product number, item id, product id, الرمز, الكود, رقم الصنف, رقم المادة, رقم القطعة",
  ],
  unit: [
    "unit, uom, u/m, unit of measure, unit of measurement, الوحدة, وحدة القياس",
    "units, measure",
  ],
  unitPrice: [
    "unit price, price per unit, price/unit, price each, unit cost, cost per unit, cost/unit, cost each, سعر الوحدة, تكلفة الوحدة",
    "price, cost, net price, cost price, purchase price, السعر, التكلفة, الثمن, سعر الشراء, سعر التكلفة",
    "list price, rate",
  ],
  quantity: [
    "quantity, qty, stock, in stock, on hand, qty on hand, quantity on hand, stock on hand, qty in stock, quantity in stock, stock qty, stock quantity, opening stock, الكمية, المخزون, الرصيد, الرصيد الافتتاحي, الكمية المتوفرة, الكمية المتاحة",
    "count, balance, available, العدد, المتوفر",
  ],
  minimumQuantity: [
    "minimum, min, minimum quantity, min qty, minimum stock, min stock, reorder level, reorder point, الحد الأدنى, حد الطلب, حد إعادة الطلب",
  ],
  warehouse: ["warehouse, warehouse name, المستودع, اسم المستودع, المخزن"],
  serial: [
    "serial, serial number, serial no, الرقم التسلسلي, الرقم المسلسل, السيريال",
    "s/n, asset tag, asset no, asset number, asset id, tool id, رقم المعدة",
  ],
  condition: ["condition, الحالة الفنية, حالة المعدة", "الحالة"],
};

const CONDITION_NAMES: Record<EquipmentCondition, string> = {
  excellent: "excellent, ممتازة, ممتاز",
  good: "good, جيدة, جيد",
  normal: "normal, عادية, عادي",
  fair: "fair, مقبولة, مقبول",
  damaged: "damaged, broken, تالفة, تالف",
};

const TOTAL_LABELS = new Set(
  splitTerms(
    "total, totals, subtotal, grand total, sum, total value, summe, gesamt, gesamtsumme, zwischensumme, المجموع, الإجمالي, المجموع الكلي, المجموع الفرعي, الإجمالي العام",
  ),
);

export interface TitleMatch {
  readonly field: ImportField;
  /** Lower is better. */
  readonly rank: number;
}

const TITLE_MATCHES = new Map(
  Object.entries(COLUMN_TITLES).flatMap(([field, ranks]) =>
    ranks.flatMap((titles, rank) =>
      splitTerms(titles).map((title) => [title, { field, rank } as TitleMatch] as const),
    ),
  ),
);

const CONDITIONS = new Map(
  Object.entries(CONDITION_NAMES).flatMap(([condition, names]) =>
    splitTerms(names).map((name) => [name, condition] as const),
  ),
);

export function matchTitle(text: string): TitleMatch | undefined {
  const fullTitle = text.slice(0, MAX_TERM_LENGTH);
  if (MULTIPLIER.test(fullTitle)) return undefined;
  const title = fullTitle.replace(TITLE_SUFFIX, "");
  return TITLE_MATCHES.get(foldTerm(title.replace(/#\s*$/, "no")));
}

export function matchCondition(text: string): string | undefined {
  return CONDITIONS.get(foldTerm(text));
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABELS.has(foldTerm(text));
}

/** Ignores case, accents, punctuation, spacing and the Arabic definite article. */
function foldTerm(text: string): string {
  return foldSearchText(text.slice(0, MAX_TERM_LENGTH))
    .split(/[^\p{L}\p{N}]+/u)
    .map((word) => word.replace(/^ال/, ""))
    .join("");
}

function splitTerms(terms: string): string[] {
  return terms.split(",").map(foldTerm);
}
