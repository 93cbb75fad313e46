import type { Material } from "@ridgeboard/domain/inventory/material-routes";
import { type Barcode, scanningRoutes } from "@ridgeboard/domain/scanning/scanning-routes";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Section } from "@ridgeboard/ui/components/section";
import { Sheet } from "@ridgeboard/ui/components/sheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { WriteIconButton } from "../../../components/write-button";
import { WriteConfirmDialog } from "../../../components/write-confirm-dialog";
import { playSuccessHaptic } from "../../../device/haptics";
import { useCanCall } from "../../../state/use-session";
import { useLinkBarcode } from "../use-link-barcode";
import { CodeScanner } from "./code-scanner";

interface BarcodesSectionProps {
  readonly material: Material;
  readonly barcodes: readonly Barcode[];
}

interface OverlayProps {
  readonly material: Material;
  readonly onClose: () => void;
}

export function BarcodesSection({ material, barcodes }: BarcodesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const canEdit = useCanCall(scanningRoutes.linkBarcode);
  const [isAdding, setIsAdding] = useState(false);
  const [barcodeToUnlink, setBarcodeToUnlink] = useState<Barcode | null>(null);
  if (barcodes.length === 0 && !canEdit) return null;

  return (
    <>
      <Section
        title={t("scanning.barcodes.title")}
        description={barcodes.length === 0 ? t("scanning.barcodes.empty") : undefined}
        action={
          canEdit && (
            <WriteIconButton
              icon="plus"
              tone="accent"
              label={t("scanning.barcodes.add")}
              onPress={() => setIsAdding(true)}
            />
          )
        }
      >
        {barcodes.map((barcode) => (
          <ListRow
            key={barcode.id}
            title={barcode.code}
            actions={
              canEdit && (
                <WriteIconButton
                  icon="x"
                  tone="muted"
                  label={t("scanning.barcodes.unlinkNamed", { code: barcode.code })}
                  onPress={() => setBarcodeToUnlink(barcode)}
                />
              )
            }
          />
        ))}
      </Section>
      {isAdding && <AddBarcodeSheet material={material} onClose={() => setIsAdding(false)} />}
      {barcodeToUnlink && (
        <UnlinkBarcodeDialog
          material={material}
          barcode={barcodeToUnlink}
          onClose={() => setBarcodeToUnlink(null)}
        />
      )}
    </>
  );
}

function AddBarcodeSheet({ material, onClose }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { linkBarcode, isLinking } = useLinkBarcode(() => {
    playSuccessHaptic();
    onClose();
  });
  return (
    <Sheet
      title={t("scanning.barcodes.add")}
      subtitle={material.name}
      isBusy={isLinking}
      onClose={onClose}
    >
      <CodeScanner isBusy={isLinking} onScan={(code) => void linkBarcode(material, code)} />
    </Sheet>
  );
}

function UnlinkBarcodeDialog({
  material,
  barcode,
  onClose,
}: OverlayProps & { readonly barcode: Barcode }): ReactElement {
  const { t } = useTranslation();
  const mutation = useApiMutation(scanningRoutes.unlinkBarcode, {
    errorDisplay: "inline",
    onSuccess: onClose,
  });
  return (
    <WriteConfirmDialog
      title={t("scanning.barcodes.unlinkTitle")}
      message={t("scanning.barcodes.unlinkMessage", { code: barcode.code, name: material.name })}
      confirmLabel={t("scanning.barcodes.unlink")}
      isDestructive
      mutation={mutation}
      onConfirm={() => void mutation.send({ params: { id: barcode.id } })}
      onClose={onClose}
    />
  );
}
