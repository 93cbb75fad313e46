import { documentRoutes, GALLERY_QUERY } from "@ridgeboard/domain/documents/document-routes";
import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useApiList } from "../../../api/use-api-list";
import { useIsOnline } from "../../../api/use-is-online";
import { groupPhotosByTag } from "../document-presentation";

/** Steps through the job's photos in the gallery's order. Each step needs a newly signed URL. */
export function PhotoPager({ photo }: { readonly photo: JobDocument }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const list = useApiList(documentRoutes.listDocuments, {
    params: { id: photo.jobId },
    query: GALLERY_QUERY,
  });
  const photos = groupPhotosByTag(list.data ?? []).flatMap((group) => group.photos);
  const index = photos.findIndex(({ id }) => id === photo.id);
  if (index === -1 || photos.length === 1) return null;

  const previousId = photos[index - 1]?.id;
  const nextId = photos[index + 1]?.id;
  return (
    <View className="absolute bottom-4 start-4 flex-row rounded-xl border border-border bg-card">
      <IconButton
        icon="chevron-left"
        label={t("documents.viewer.previous")}
        isDisabled={!previousId || !isOnline}
        onPress={() => router.setParams({ id: previousId })}
      />
      <IconButton
        icon="chevron-right"
        label={t("documents.viewer.next")}
        isDisabled={!nextId || !isOnline}
        onPress={() => router.setParams({ id: nextId })}
      />
    </View>
  );
}
