import { PHOTO_TAGS, type PhotoTag } from "@ridgeboard/domain/documents/document-schemas";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

interface PhotoTagChipsProps {
  readonly label: string;
  readonly value: PhotoTag | null;
  readonly onChange: (tag: PhotoTag | null) => void;
}

export function PhotoTagChips(props: PhotoTagChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = PHOTO_TAGS.map((tag) => ({
    value: tag,
    label: t(`documents.tagChoices.${tag}`),
  }));
  return (
    <View>
      <Text variant="label">{props.label}</Text>
      <FilterChips<PhotoTag | null> {...props} options={options} />
    </View>
  );
}
