import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../api/use-api-mutation";

interface BarcodeLinker {
  readonly isLinking: boolean;
  readonly linkBarcode: (material: Material, code: string) => Promise<void>;
}

export function useLinkBarcode(onLinked: () => void): BarcodeLinker {
  const { t } = useTranslation();
  const toast = useToast();
  const { send, isPending } = useApiMutation(scanningRoutes.linkBarcode, { onSuccess: onLinked });

  async function linkBarcode({ id, name }: Material, code: string): Promise<void> {
    if (isPending) return;
    const barcode = await send({ params: { id }, body: { code } });
    if (barcode) toast.show({ tone: "success", message: t("scanning.barcodes.linked", { name }) });
  }

  return { isLinking: isPending, linkBarcode };
}
