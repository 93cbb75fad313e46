import { PHOTO_TAGS } from "@ridgeboard/domain/documents/document-schemas";
import type { ReactElement } from "react";

import { COLORS } from "../../../platform/pdf/pdf-theme";
import { Text } from "../../../platform/pdf/text";
import { PhotoGrid } from "./photo-grid";
import { SectionTitle } from "./report-components";
import type { ReportProps } from "./report-format";

const GALLERY_GROUPS = [...PHOTO_TAGS, "none"] as const;

export function PhotosSection({ report, format }: ReportProps): ReactElement {
  const { photos, omittedPhotoCount } = report;
  return (
    <>
      {GALLERY_GROUPS.map((group) => (
        <PhotoGrid
          key={group}
          heading={<SectionTitle>{format.t(`jobReport.pdf.photos.${group}`)}</SectionTitle>}
          photos={photos.filter((photo) => photo.group === group)}
          format={format}
        />
      ))}
      {omittedPhotoCount > 0 && (
        <Text color={COLORS.muted}>
          {format.t("jobReport.pdf.omittedPhotos", { photoCount: omittedPhotoCount })}
        </Text>
      )}
    </>
  );
}
