import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";

export const UPC_A = "036000291452";
export const UPC_A_AS_EAN_13 = "0036000291452";

export function linkBarcode(member, material, code = UPC_A) {
  return member.call(scanningRoutes.linkBarcode, { params: { id: material.id }, body: { code } });
}

export async function listLinkedCodes(member, material) {
  const { items } = await member.call(scanningRoutes.listBarcodes, { params: { id: material.id } });
  return items.map(({ code }) => code);
}

/** Resolves with the ids of the matching materials, then those of the matching equipment. */
export async function lookUpIds(member, code) {
  const { materials, equipment } = await member.call(scanningRoutes.lookUpCode, {
    query: { code },
  });
  return [...materials, ...equipment].map(({ id }) => id);
}
