import type { JobDocument } from "@ridgeboard/domain/documents/document-schemas";
import { Icon } from "@ridgeboard/ui/components/icon";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { Pressable } from "@ridgeboard/ui/components/pressable";
import { Text } from "@ridgeboard/ui/components/text";
import { useHasLargeText, useIsWide } from "@ridgeboard/ui/theme";
import { Image } from "expo-image";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useThumbnail } from "../use-thumbnail";

type GridPhoto = Pick<JobDocument, "id" | "name" | "caption" | "thumbnailUrl">;

interface PhotoGridProps {
  readonly photos: readonly GridPhoto[];
  /** Adds a remove button to each photo. */
  readonly onRemove?: (photoId: string) => void;
}

/** Square thumbnails that open the viewer. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  if (photos.length === 0) return null;
  const largeTextWidth = isWide ? "w-76" : "w-full";
  const defaultWidth = isWide ? "w-38" : "w-1/3";

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo) => (
        <View key={photo.id} className={`p-1 ${hasLargeText ? largeTextWidth : defaultWidth}`}>
          <Thumbnail photo={photo} />
          {onRemove && (
            <View className="absolute end-1 top-1 rounded-xl bg-card">
              <IconButton
                icon="x"
                variant="secondary"
                label={t("common.forms.removeNamed", { name: photo.name })}
                onPress={() => onRemove(photo.id)}
              />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

function Thumbnail({ photo }: { readonly photo: GridPhoto }): ReactElement {
  const imageProps = useThumbnail(photo.id, photo.thumbnailUrl ?? "");

  return (
    <Pressable
      aria-label={photo.caption || photo.name}
      onPress={() => router.navigate(`/documents/${photo.id}`)}
      className="gap-1 rounded-xl active:bg-transparent active:opacity-70 web:focus-visible:outline-offset-2"
    >
      <View className="aspect-square items-center justify-center overflow-hidden rounded-xl bg-surface">
        <Icon name="image" tone="muted" />
        {imageProps && (
          <Image
            {...imageProps}
            loading="eager"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {photo.caption !== "" && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {photo.caption}
        </Text>
      )}
    </Pressable>
  );
}
