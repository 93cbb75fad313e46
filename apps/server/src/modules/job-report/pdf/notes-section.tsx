import { Fragment, type ReactNode } from "react";

import { EntryHeader, Paragraphs, SectionTitle } from "./report-components";
import type { ReportProps } from "./report-format";

export function NotesSection({ report: { notes }, format }: ReportProps): ReactNode {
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
    </>
  );
}
