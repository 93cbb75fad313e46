import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import type { CodeMatches } from "@ridgeboard/domain/scanning/scanning-routes";

export type ScanMatch =
  | (Material & { readonly type: "material" })
  | (CodeMatches["equipment"][number] & { readonly type: "equipment" });

export type MatchStatus = "opened" | "added" | "alreadyAdded" | "outOfStock" | "notMaterial";

export type ScanResult = { readonly code: string } & (
  | { readonly kind: "matched"; readonly name: string; readonly status: MatchStatus }
  | { readonly kind: "ambiguous"; readonly matches: readonly ScanMatch[] }
  | { readonly kind: "unknown" }
  | { readonly kind: "unreadable" }
  | { readonly kind: "failed"; readonly error: Error }
);

export function listMatches(
  { materials, equipment }: CodeMatches,
  prefersMaterials: boolean,
): ScanMatch[] {
  const materialMatches = materials.map((record): ScanMatch => ({ ...record, type: "material" }));
  if (prefersMaterials && materialMatches.length > 0) return materialMatches;
  const equipmentMatches = equipment.map((record): ScanMatch => ({ ...record, type: "equipment" }));
  return [...materialMatches, ...equipmentMatches];
}

export function isSuccessfulScan(result: ScanResult): boolean {
  if (result.kind === "matched") return result.status === "opened" || result.status === "added";
  return result.kind === "ambiguous";
}
