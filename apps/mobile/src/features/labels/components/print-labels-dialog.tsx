import { countSheets } from "@ridgeboard/domain/labels/label-sheets";
import {
  getDefaultPaperSize,
  type PaperSize,
  paperSizeSchema,
} from "@ridgeboard/domain/printing/paper-size";
import { Checkbox } from "@ridgeboard/ui/components/checkbox";
import { RadioGroup } from "@ridgeboard/ui/components/radio-group";
import { Text } from "@ridgeboard/ui/components/text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FileDownload } from "../../../api/use-file-download";
import { CreatePdfDialog } from "../../../components/create-pdf-dialog";
import { useCompany } from "../../../state/use-session";
import { LABEL_SOURCES, type LabelType } from "../label-sources";
import { StartPositionPicker } from "./start-position-picker";

interface PrintLabelsDialogProps {
  readonly type: LabelType;
  readonly ids: readonly string[];
  readonly onClose: () => void;
}

export function PrintLabelsDialog({ type, ids, onClose }: PrintLabelsDialogProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const [paperSize, setPaperSize] = useState(getDefaultPaperSize(currency));
  const [isPartlyUsed, setIsPartlyUsed] = useState(false);
  const [firstFreePosition, setFirstFreePosition] = useState(1);
  const startPosition = isPartlyUsed ? firstFreePosition : 1;

  function changePaperSize(newPaperSize: PaperSize): void {
    setPaperSize(newPaperSize);
    setFirstFreePosition(1);
  }

  function downloadLabels(downloadFile: FileDownload["downloadFile"]): Promise<boolean> {
    return downloadFile(
      LABEL_SOURCES[type].printRoute,
      { body: { ids: [...ids], paperSize, startPosition } },
      `${t("labels.documentTitle")}.pdf`,
    );
  }

  return (
    <CreatePdfDialog
      title={t(ids.length === 1 ? "labels.printOne" : "labels.title")}
      subtitle={t("labels.summary", {
        labelCount: ids.length,
        sheetCount: countSheets(paperSize, startPosition, ids.length),
      })}
      onCreate={downloadLabels}
      onClose={onClose}
    >
      <RadioGroup
        label={t("labels.sheet")}
        options={paperSizeSchema.options.map((value) => ({
          value,
          label: t(`labels.sheets.${value}`),
          description: t(`labels.sheetHints.${value}`),
        }))}
        value={paperSize}
        onChange={changePaperSize}
      />
      <Checkbox
        label={t("labels.partlyUsed")}
        isChecked={isPartlyUsed}
        onChange={setIsPartlyUsed}
      />
      {isPartlyUsed && (
        <StartPositionPicker
          paperSize={paperSize}
          value={firstFreePosition}
          onChange={setFirstFreePosition}
        />
      )}
      <Text variant="caption" tone="muted">
        {t("labels.printHint")}
      </Text>
    </CreatePdfDialog>
  );
}
