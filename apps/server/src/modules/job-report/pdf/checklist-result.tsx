import { View } from "@react-pdf/renderer";
import type { QcResult } from "@ridgeboard/domain/qc/qc-schemas";
import { QC_OUTCOME_TONES } from "@ridgeboard/domain/qc/qc-tones";
import { type ReactElement, type ReactNode, use } from "react";

import { COLORS, type Tone, TONES } from "../../../platform/pdf/pdf-theme";
import { DirectionContext, Row } from "../../../platform/pdf/row";
import { Text } from "../../../platform/pdf/text";
import { PhotoGrid } from "./photo-grid";
import { Paragraphs } from "./report-components";
import type { ReportProps } from "./report-format";

const STATUS_WIDTH = 60;
/** The height of a short note and one row of photos, in points. */
const DETAILS_HEIGHT = 180;

/** One checklist item of a review, followed by the crew's fix if there is one. */
export function ChecklistResult({
  result,
  ...props
}: ReportProps & { readonly result: QcResult }): ReactElement {
  const { t, formatDateTime } = props.format;
  const { outcome, fix } = result;
  return (
    <>
      <StatusRow
        tone={QC_OUTCOME_TONES[outcome]}
        status={t(`qc.outcomes.${outcome}`)}
        hasPhotos={result.photos.length > 0}
      >
        <Text style={{ flex: 1 }}>{result.title}</Text>
      </StatusRow>
      <Details {...props} note={result.note} photos={result.photos} />
      {fix && (
        <>
          <StatusRow
            tone="success"
            status={t("qc.punchList.fixed")}
            hasPhotos={fix.photos.length > 0}
          >
            <Text style={{ flex: 1 }}>{fix.fixerName}</Text>
            <Text size={9} color={COLORS.muted}>
              {formatDateTime(fix.at)}
            </Text>
          </StatusRow>
          <Details {...props} note={fix.note} photos={fix.photos} />
        </>
      )}
    </>
  );
}

interface StatusRowProps {
  readonly tone: Tone;
  readonly status: string;
  /** Moves the row to the next page when its photos would not fit below it. */
  readonly hasPhotos: boolean;
  readonly children: ReactNode;
}

function StatusRow({ tone, status, hasPhotos, children }: StatusRowProps): ReactElement {
  return (
    <View minPresenceAhead={hasPhotos ? DETAILS_HEIGHT : 0}>
      <Row style={{ marginTop: 4 }}>
        <Text font="strong" color={TONES[tone].color} style={{ width: STATUS_WIDTH }}>
          {status}
        </Text>
        {children}
      </Row>
    </View>
  );
}

function Details({
  note,
  photos,
  report,
  format,
}: ReportProps & Pick<QcResult, "note" | "photos">): ReactElement {
  const isRtl = use(DirectionContext) === "rtl";
  const reportPhotos = report.photos.filter(({ id }) => photos.some((photo) => photo.id === id));
  return (
    <View style={isRtl ? { marginRight: STATUS_WIDTH } : { marginLeft: STATUS_WIDTH }}>
      <Paragraphs text={note} color={COLORS.muted} />
      <PhotoGrid photos={reportPhotos} format={format} />
    </View>
  );
}
