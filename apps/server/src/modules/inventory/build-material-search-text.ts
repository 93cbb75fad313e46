import { buildSearchText } from "@ridgeboard/domain/text/search";

/** Folding expands ligatures, and an entry of materials_by_name holds at most 2,704 bytes. */
const MAX_SEARCH_TEXT_LENGTH = 800;

export function buildMaterialSearchText(material: { name: string; sku: string }): string {
  return buildSearchText(material.name, material.sku).slice(0, MAX_SEARCH_TEXT_LENGTH);
}
