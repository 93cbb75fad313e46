import { normalizeQuantity } from "@ridgeboard/domain/numbers/decimal";

const ENGLISH_PLURALS: ReadonlyMap<string, string> = new Map([
  ["bag", "bags"],
  ["box", "boxes"],
  ["bundle", "bundles"],
  ["kit", "kits"],
  ["pack", "packs"],
  ["pail", "pails"],
  ["pallet", "pallets"],
  ["piece", "pieces"],
  ["roll", "rolls"],
  ["sheet", "sheets"],
  ["square", "squares"],
  ["tube", "tubes"],
]);

/** A unit is the user's own text, so only the common English ones get a plural. */
export function inflectUnit(unit: string, quantity: string): string {
  const isSingular = ["1", "-1"].includes(normalizeQuantity(quantity));
  return isSingular ? unit : (ENGLISH_PLURALS.get(unit) ?? unit);
}
