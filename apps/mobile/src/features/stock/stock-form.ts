import type { RouteInput } from "@ridgeboard/domain/api/route";
import { createIssue } from "@ridgeboard/domain/errors/field-errors";
import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { stockRoutes } from "@ridgeboard/domain/inventory/stock-routes";
import {
  isDecimal,
  isZero,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
} from "@ridgeboard/domain/numbers/decimal";

export interface StockLineValues {
  material: Pick<Material, "id" | "name" | "sku" | "unit" | "unitPrice">;
  /** The stock that the user was last shown, by warehouse id. */
  knownStock: Record<string, string>;
  quantity: string;
  /** A delivery's new price. Empty keeps the material's own. */
  unitPrice: string;
}

/** The fields of the three forms, named as in their request bodies. Each form shows its own. */
export interface StockFormValues {
  warehouseId: string;
  fromWarehouseId: string;
  toWarehouseId: string;
  reference: string;
  note: string;
  reason: string;
  lines: StockLineValues[];
}

interface CountDifference {
  readonly material: StockLineValues["material"];
  readonly quantity: string;
  readonly value: string;
}

/** The API accepts a count without a reason; the app asks for one when any figure differs. */
export const countFormSchema = stockRoutes.countStock.body.refine(
  ({ reason, lines }) =>
    reason !== "" || lines.every((line) => line.quantity === line.expectedQuantity),
  { ...createIssue("required"), path: ["reason"] },
);

/** Chooses the warehouse that the link names, or the only one. */
export function buildEmptyValues(
  warehouseIds: readonly string[],
  requestedId?: string,
): StockFormValues {
  const warehouseId = warehouseIds.find((id) => id === requestedId) ?? getOnlyId(warehouseIds);
  return {
    warehouseId,
    fromWarehouseId: warehouseId,
    toWarehouseId: "",
    reference: "",
    note: "",
    reason: "",
    lines: [],
  };
}

/** Empty unless there is exactly one id. */
export function getOnlyId([firstId = "", ...otherIds]: readonly string[]): string {
  return otherIds.length === 0 ? firstId : "";
}

export function buildLine({ id, name, sku, unit, unitPrice, stock }: Material): StockLineValues {
  return {
    material: { id, name, sku, unit, unitPrice },
    knownStock: Object.fromEntries(stock.map((level) => [level.warehouseId, level.quantity])),
    quantity: "",
    unitPrice: "",
  };
}

export function includeMaterial(values: StockFormValues, material?: Material): StockFormValues {
  if (!material || values.lines.some((line) => line.material.id === material.id)) return values;
  return { ...values, lines: [...values.lines, buildLine(material)] };
}

/** The empty line of the material that the form was opened for is not the user's input. */
export function hasUserInput(values: StockFormValues, initialMaterialId?: string): boolean {
  const hasText = [values.reference, values.note, values.reason].some((text) => text !== "");
  return (
    hasText ||
    values.lines.some(
      (line) =>
        line.material.id !== initialMaterialId || line.quantity !== "" || line.unitPrice !== "",
    )
  );
}

export function getKnownStock(line: StockLineValues, warehouseId: string): string {
  return line.knownStock[warehouseId] ?? "0";
}

export function buildReceiptInput({
  warehouseId,
  reference,
  lines,
}: StockFormValues): RouteInput<typeof stockRoutes.receiveStock> {
  const pricedLines = lines.map((line) => ({
    ...buildLineBody(line),
    unitPrice: line.unitPrice || undefined,
  }));
  return { body: { warehouseId, reference, lines: pricedLines } };
}

export function buildTransferInput({
  fromWarehouseId,
  toWarehouseId,
  note,
  lines,
}: StockFormValues): RouteInput<typeof stockRoutes.transferStock> {
  return { body: { fromWarehouseId, toWarehouseId, note, lines: lines.map(buildLineBody) } };
}

export function buildCountInput({
  warehouseId,
  reason,
  lines,
}: StockFormValues): RouteInput<typeof stockRoutes.countStock> {
  const countedLines = lines.map((line) => ({
    ...buildLineBody(line),
    expectedQuantity: getKnownStock(line, warehouseId),
  }));
  return { body: { warehouseId, reason, lines: countedLines } };
}

/** Leaves out each line whose quantity or price is not a number yet. */
export function getReceiptValue(lines: readonly StockLineValues[]): string {
  return sumDecimals(
    lines.map(({ material, quantity, unitPrice }) => {
      const price = unitPrice || material.unitPrice;
      return isDecimal(quantity) && isDecimal(price) ? multiplyDecimals(quantity, price) : "0";
    }),
  );
}

/** The counted quantity minus the known stock, or null while either is missing. */
export function getCountDifference(line: StockLineValues, warehouseId: string): string | null {
  if (warehouseId === "" || !isDecimal(line.quantity)) return null;
  return subtractDecimals(line.quantity, getKnownStock(line, warehouseId));
}

export function listCountDifferences(
  lines: readonly StockLineValues[],
  warehouseId: string,
): CountDifference[] {
  return lines.flatMap((line) => {
    const { material } = line;
    const quantity = getCountDifference(line, warehouseId);
    if (quantity === null || isZero(quantity)) return [];
    return { material, quantity, value: multiplyDecimals(quantity, material.unitPrice) };
  });
}

function buildLineBody(line: StockLineValues): { materialId: string; quantity: string } {
  return { materialId: line.material.id, quantity: line.quantity };
}
