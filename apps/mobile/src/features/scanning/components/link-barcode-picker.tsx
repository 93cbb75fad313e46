import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MaterialPicker } from "../../inventory";
import { useLinkBarcode } from "../use-link-barcode";
import type { ScanController } from "../use-scan-controller";

interface LinkBarcodePickerProps {
  readonly code: string;
  readonly controller: ScanController;
}

/** Links `code` to the chosen material, then submits it again to complete the scan. */
export function LinkBarcodePicker({ code, controller }: LinkBarcodePickerProps): ReactElement {
  const { t } = useTranslation();
  const { linkBarcode } = useLinkBarcode(() => {
    controller.setCodeToLink(null);
    controller.submitCode(code);
  });

  return (
    <MaterialPicker
      title={t("scanning.barcodes.linkToItem")}
      subtitle={code}
      onSelect={(material) => void linkBarcode(material, code)}
      onClose={() => controller.setCodeToLink(null)}
    />
  );
}
