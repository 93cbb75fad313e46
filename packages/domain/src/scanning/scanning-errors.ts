import type { ErrorDefinitions } from "../errors/error-definition";

export const scanningErrors = {
  duplicate_barcode: { status: 409, message: "The code is another live material's SKU or barcode" },
  barcode_is_label: { status: 422, message: "The code of a QR label cannot be linked" },
  too_many_barcodes: { status: 422, message: "The material has the maximum number of barcodes" },
} satisfies ErrorDefinitions;
