import { equipmentRoutes } from "@ridgeboard/domain/equipment/equipment-routes";
import { canViewSignature } from "@ridgeboard/domain/equipment/equipment-rules";
import { Icon } from "@ridgeboard/ui/components/icon";
import { Text } from "@ridgeboard/ui/components/text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { useApiQuery } from "../../../api/use-api-query";
import { useViewer } from "../../../state/use-session";

interface SignatureImageProps {
  readonly signatureId: string;
  readonly signerId: string | null;
  readonly label: string;
}

/** Reads "Signed" where the user may not see the image, or it cannot be loaded. */
export function SignatureImage({
  signatureId,
  signerId,
  label,
}: SignatureImageProps): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { data, isFetching } = useApiQuery(
    equipmentRoutes.getSignature,
    { params: { id: signatureId } },
    { enabled: canViewSignature(viewer, signerId), isCached: false },
  );

  if (!data && !isFetching) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon name="edit-3" size={14} tone="muted" />
        <Text variant="caption" tone="muted">
          {t("equipment.signature.signed")}
        </Text>
      </View>
    );
  }
  return (
    <View className="aspect-[2/1] w-full max-w-48 overflow-hidden rounded-lg border border-border bg-white">
      {data && (
        <Image
          accessible
          aria-label={label}
          source={{ uri: `data:image/png;base64,${data.pngBase64}` }}
          resizeMode="contain"
          className="size-full"
        />
      )}
    </View>
  );
}
