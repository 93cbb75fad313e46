import { canChangeDocument, isPhoto } from "@ridgeboard/domain/documents/document-rules";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Section } from "@ridgeboard/ui/components/section";
import { Spinner } from "@ridgeboard/ui/components/spinner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { useViewer } from "../../../state/use-session";
import { formatFileSize, groupPhotosByTag } from "../document-presentation";
import { useOpenPdf } from "../use-open-pdf";
import { PhotoGrid } from "./photo-grid";
import { RemoveDocumentButton } from "./remove-document-button";

interface DocumentGalleryProps {
  readonly job: Job;
  readonly documents: readonly JobDocument[];
}

export function DocumentGallery({ job, documents }: DocumentGalleryProps): ReactElement {
  const { t } = useTranslation();
  const pdfs = documents.filter((document) => !isPhoto(document));

  return (
    <View className="gap-6">
      {pdfs.length > 0 && (
        <Section title={t("documents.files")}>
          {pdfs.map((pdf) => (
            <PdfRow key={pdf.id} job={job} pdf={pdf} />
          ))}
        </Section>
      )}
      {groupPhotosByTag(documents).map(({ tag, photos }) => {
        const title = t(`documents.tags.${tag ?? "none"}`);
        return (
          <View key={title} role="group" aria-label={title}>
            <Section title={title}>
              <PhotoGrid photos={photos} />
            </Section>
          </View>
        );
      })}
    </View>
  );
}

function PdfRow({ job, pdf }: { readonly job: Job; readonly pdf: JobDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const viewer = useViewer();
  const { isOpening, openPdf } = useOpenPdf(pdf.id);

  return (
    <ListRow
      title={pdf.name}
      subtitle={t("documents.fileSummary", {
        size: formatFileSize(t, format, pdf.sizeBytes),
        name: pdf.uploaderName,
      })}
      leading={
        <View className="size-10 items-center justify-center">
          {isOpening ? <Spinner /> : <IconTile icon="file-text" />}
        </View>
      }
      actions={canChangeDocument(viewer, job, pdf) && <RemoveDocumentButton document={pdf} />}
      onPress={() => void openPdf()}
    />
  );
}
