import { Fragment, type ReactNode } from "react";

import { COLORS } from "../../../platform/pdf/pdf-theme";
import { Text } from "../../../platform/pdf/text";
import { EntryHeader, Paragraphs, SectionTitle } from "./report-components";
import type { ReportProps } from "./report-format";

export function NotesSection({ report, format }: ReportProps): ReactNode {
  const { notes, omittedNoteCount } = report;
  if (notes.length === 0) return null;
  return (
    <>
      <SectionTitle>{format.t("jobReport.pdf.notes")}</SectionTitle>
      {notes.map((note, index) => (
        <Fragment key={index}>
          <EntryHeader authorName={note.authorName} time={format.formatDateTime(note.at)} />
          <Paragraphs text={note.text} />
        </Fragment>
      ))}
      {omittedNoteCount > 0 && (
        <Text color={COLORS.muted}>
          {format.t("jobReport.pdf.omittedNotes", { noteCount: omittedNoteCount })}
        </Text>
      )}
    </>
  );
}
