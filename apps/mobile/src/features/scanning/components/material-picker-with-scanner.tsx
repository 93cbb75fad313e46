import { getStockQuantity } from "@ridgeboard/domain/inventory/stock-rules";
import { isZero } from "@ridgeboard/domain/numbers/decimal";
import { Button } from "@ridgeboard/ui/components/button";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MaterialPicker } from "../../inventory";
import type { MatchStatus, ScanMatch } from "../scan-result";
import { useScanController } from "../use-scan-controller";
import { CodeScanner } from "./code-scanner";
import { LinkBarcodePicker } from "./link-barcode-picker";
import { ScanButton } from "./scan-button";
import { ScanResults } from "./scan-results";

type PickerProps = Omit<ComponentProps<typeof MaterialPicker>, "searchAction">;

/** A MaterialPicker in which scanning a material selects it. */
export function MaterialPickerWithScanner(props: PickerProps): ReactElement {
  const [isScanning, setIsScanning] = useState(false);
  if (isScanning) return <MaterialScanSheet {...props} onSearch={() => setIsScanning(false)} />;
  return (
    <MaterialPicker {...props} searchAction={<ScanButton onPress={() => setIsScanning(true)} />} />
  );
}

function MaterialScanSheet({
  title,
  subtitle,
  warehouseId,
  requiresStock,
  addedIds,
  toolbar,
  onSelect,
  onSearch,
  onClose,
}: PickerProps & { readonly onSearch: () => void }): ReactElement {
  const { t } = useTranslation();

  function selectMaterial(match: ScanMatch): MatchStatus {
    if (match.type !== "material") return "notMaterial";
    if (addedIds?.includes(match.id)) return "alreadyAdded";
    if (requiresStock && isZero(getStockQuantity(match, warehouseId))) return "outOfStock";
    onSelect(match);
    return "added";
  }

  const controller = useScanController({ prefersMaterials: true, onMatch: selectMaterial });
  if (controller.codeToLink !== null) {
    return <LinkBarcodePicker code={controller.codeToLink} controller={controller} />;
  }

  return (
    <Sheet
      title={title ?? t("scanning.scan")}
      subtitle={subtitle}
      toolbar={toolbar}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label={t("scanning.searchByName")} onPress={onSearch} />
          {addedIds && <Button label={t("common.actions.done")} onPress={onClose} />}
        </>
      }
    >
      <CodeScanner isBusy={controller.isLookingUp} onScan={controller.submitCode} />
      <ScanResults controller={controller} />
    </Sheet>
  );
}
