import { documentRoutes, GALLERY_QUERY } from "@ridgeboard/domain/documents/document-routes";
import { DEFAULT_PHOTO_TAGS } from "@ridgeboard/domain/documents/document-rules";
import type { PhotoTag } from "@ridgeboard/domain/documents/document-schemas";
import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { canAttachToJob } from "@ridgeboard/domain/jobs/job-rules";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiList } from "../../api/use-api-list";
import { QueryState } from "../../components/query-state";
import { ShowMoreButton } from "../../components/show-more-button";
import { useViewer } from "../../state/use-session";
import { AttachmentButtons } from "./components/attachment-buttons";
import { DocumentGallery } from "./components/document-gallery";
import { PhotoTagChips } from "./components/photo-tag-chips";
import { UploadList } from "./components/upload-list";
import { useUploads } from "./uploads/use-uploads";

export function JobDocumentsTab({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation();
  const canAttach = canAttachToJob(useViewer(), job);
  const list = useApiList(documentRoutes.listDocuments, {
    params: { id: job.id },
    query: GALLERY_QUERY,
  });
  const uploads = useUploads(({ jobId }) => jobId === job.id);
  const [chosenTag, setChosenTag] = useState<PhotoTag | null>(null);
  const tag = chosenTag ?? DEFAULT_PHOTO_TAGS[job.status];

  const emptyState = uploads.length === 0 && (
    <EmptyState
      icon="camera"
      title={t("documents.emptyTitle")}
      message={t(canAttach ? "documents.emptyMessage" : "documents.emptyViewerMessage")}
    />
  );

  return (
    <>
      {canAttach && (
        <View className="gap-2">
          <PhotoTagChips
            label={t("documents.sources.tagLabel")}
            value={tag}
            onChange={setChosenTag}
          />
          <AttachmentButtons target={{ jobId: job.id, tag }} />
        </View>
      )}
      <UploadList uploads={uploads} />
      <QueryState query={list}>
        {(documents) =>
          documents.length > 0 ? <DocumentGallery job={job} documents={documents} /> : emptyState
        }
      </QueryState>
      <ShowMoreButton list={list} />
    </>
  );
}
