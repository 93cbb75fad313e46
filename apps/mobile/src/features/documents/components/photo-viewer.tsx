import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Spinner } from "@ridgeboard/ui/components/spinner";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { useSignedImage } from "../use-signed-image";
import { PhotoPager } from "./photo-pager";
import { ZoomableView } from "./zoomable-view";

interface PhotoViewerProps {
  readonly photo: JobDocument;
  readonly isRetrying: boolean;
  readonly onRetry: () => void;
}

export function PhotoViewer({ photo, isRetrying, onRetry }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { uri, reportFailure } = useSignedImage(photo.url);
  const [isLoaded, setIsLoaded] = useState(false);

  if (uri === null) {
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          icon="image"
          tone="danger"
          title={t("documents.viewer.loadFailedTitle")}
          message={t("documents.viewer.loadFailedMessage")}
          action={{ label: t("common.actions.retry"), isBusy: isRetrying, onPress: onRetry }}
        />
      </View>
    );
  }
  return (
    <View className="flex-1 bg-surface">
      <ZoomableView imageSize={{ width: photo.width ?? 1, height: photo.height ?? 1 }}>
        <Image
          source={{ uri }}
          aria-label={photo.caption || photo.name}
          accessible
          resizeMode="contain"
          testID="viewer-photo"
          onLoad={() => setIsLoaded(true)}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
      {!isLoaded && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner size="large" />
        </View>
      )}
      <PhotoPager photo={photo} />
    </View>
  );
}
