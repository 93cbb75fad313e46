import type { warehouses as english } from "../en/warehouses";
import type { ArabicCatalog } from "../catalog-types";

export const warehouses: ArabicCatalog<typeof english> = {
  errors: {
    warehouse_has_stock: "ما زال في المستودع مخزون. حوّله إلى مستودع آخر أولًا.",
    warehouse_has_returnable_stock:
      "هناك مشروع غير مكتمل قد يُرجع مواد إلى هذا المستودع. أرجع المواد أو أكمل المشروع أولًا.",
  },
};
