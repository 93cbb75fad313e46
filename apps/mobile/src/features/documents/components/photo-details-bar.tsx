import { canChangeDocument } from "@ridgeboard/domain/documents/document-rules";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { jobRoutes } from "@ridgeboard/domain/jobs/job-routes";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useApiQuery } from "../../../api/use-api-query";
import { WriteIconButton } from "../../../components/write-button";
import { useFormat } from "../../../i18n/use-format";
import { useViewer } from "../../../state/use-session";
import { describeUploader } from "../document-presentation";
import { PhotoDetailsDialog } from "./photo-details-dialog";
import { RemoveDocumentButton } from "./remove-document-button";

export function PhotoDetailsBar({ photo }: { readonly photo: JobDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const viewer = useViewer();
  const { data: job } = useApiQuery(jobRoutes.getJob, { params: { id: photo.jobId } });
  const [isEditing, setIsEditing] = useState(false);

  function closeViewer(): void {
    if (router.canGoBack()) router.back();
    else router.replace(`/jobs/${photo.jobId}?tab=documents`);
  }

  return (
    <SafeAreaView edges={["bottom", "left", "right"]}>
      <View className="min-h-18 flex-row items-center gap-1 py-3 pe-2 ps-4">
        <View className="flex-1 gap-0.5">
          {photo.tag && (
            <Text variant="label" tone="accent">
              {t(`documents.tags.${photo.tag}`)}
            </Text>
          )}
          {photo.caption !== "" && <Text selectable>{photo.caption}</Text>}
          <Text variant="caption" tone="muted">
            {describeUploader(t, format, photo)}
          </Text>
        </View>
        {job && canChangeDocument(viewer, job, photo) && (
          <>
            <WriteIconButton
              icon="edit-2"
              label={t("documents.details.title")}
              onPress={() => setIsEditing(true)}
            />
            <RemoveDocumentButton document={photo} onRemoved={closeViewer} />
          </>
        )}
      </View>
      {isEditing && <PhotoDetailsDialog photo={photo} onClose={() => setIsEditing(false)} />}
    </SafeAreaView>
  );
}
