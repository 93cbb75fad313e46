import { Page, View } from "@react-pdf/renderer";
import type { Locale } from "@ridgeboard/domain/accounts/preferences";
import type { LabelRequest } from "@ridgeboard/domain/labels/label-routes";
import {
  countLabelsPerSheet,
  countSheets,
  LABEL_SHEETS,
} from "@ridgeboard/domain/labels/label-sheets";
import type { PaperSize } from "@ridgeboard/domain/printing/paper-size";
import { getTranslator } from "@ridgeboard/locales/create-i18n";
import type { ReactElement } from "react";

import { PAGE_SIZES } from "../../platform/pdf/pdf-theme";
import { renderPdf } from "../../platform/pdf/render-pdf";
import { Row, type Style } from "../../platform/pdf/row";
import { Text } from "../../platform/pdf/text";
import { QrCode } from "./qr-code";

/** Absorbs a printer's drift, and is the QR code's quiet zone. */
const LABEL_PADDING = 8;
const QR_SIZES: Readonly<Record<PaperSize, number>> = { a4: 64, letter: 56 };
const MAX_NAME_LINES: Readonly<Record<PaperSize, number>> = { a4: 4, letter: 2 };

interface Label {
  readonly name: string;
  /** The SKU or the serial. */
  readonly identifier: string;
  readonly qrPayload: string;
}

interface LabelSheets extends Omit<LabelRequest, "ids"> {
  readonly locale: Locale;
  readonly labels: readonly Label[];
}

export function renderLabelSheets({
  locale,
  paperSize,
  startPosition,
  labels,
}: LabelSheets): Promise<Uint8Array> {
  const labelsPerSheet = countLabelsPerSheet(paperSize);
  const cells = [...Array<null>(startPosition - 1).fill(null), ...labels];
  const sheetCount = countSheets(paperSize, startPosition, labels.length);

  return renderPdf(
    { title: getTranslator(locale)("labels.documentTitle"), locale },
    Array.from({ length: sheetCount }, (_, sheetIndex) => (
      <Page key={sheetIndex} size={PAGE_SIZES[paperSize]}>
        {cells
          .slice(sheetIndex * labelsPerSheet, (sheetIndex + 1) * labelsPerSheet)
          .map(
            (label, index) =>
              label && <LabelCell key={index} label={label} index={index} paperSize={paperSize} />,
          )}
      </Page>
    )),
  );
}

interface LabelCellProps {
  readonly label: Label;
  readonly index: number;
  readonly paperSize: PaperSize;
}

function LabelCell({ label, index, paperSize }: LabelCellProps): ReactElement {
  const textWidth = LABEL_SHEETS[paperSize].labelWidth - QR_SIZES[paperSize] - 3 * LABEL_PADDING;
  return (
    <Row
      style={{
        ...computeCellBox(paperSize, index),
        paddingHorizontal: LABEL_PADDING,
        gap: LABEL_PADDING,
        alignItems: "center",
      }}
    >
      <QrCode payload={label.qrPayload} size={QR_SIZES[paperSize]} />
      <View style={{ flex: 1, gap: 2 }}>
        <Text
          font="strong"
          size={9}
          color="black"
          lineLimit={{ count: MAX_NAME_LINES[paperSize], width: textWidth }}
        >
          {label.name}
        </Text>
        <Text size={8} color="black" lineLimit={{ count: 3, width: textWidth }}>
          {label.identifier}
        </Text>
      </View>
    </Row>
  );
}

function computeCellBox(paperSize: PaperSize, index: number): Style {
  const page = PAGE_SIZES[paperSize];
  const { columnCount, rowCount, labelWidth, labelHeight, columnGap } = LABEL_SHEETS[paperSize];
  const gridWidth = columnCount * labelWidth + (columnCount - 1) * columnGap;
  const gridHeight = rowCount * labelHeight;
  return {
    position: "absolute",
    left: (page.width - gridWidth) / 2 + (index % columnCount) * (labelWidth + columnGap),
    top: (page.height - gridHeight) / 2 + Math.floor(index / columnCount) * labelHeight,
    width: labelWidth,
    height: labelHeight,
  };
}
