import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../../components/icon-button";
import { Text } from "../../components/text";
import { useLabels } from "../labels";

/** The header does not scroll, so larger text would leave no room for the body. */
const MAX_FONT_SCALE = 1.5;

export interface OverlayHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Pinned under the title, typically a SearchField. The overlay then keeps a fixed height. */
  readonly toolbar?: ReactNode;
  /** While true, the user cannot close the overlay. */
  readonly isBusy?: boolean;
  /** A request to close. The overlay stays open until its owner closes or unmounts it. */
  readonly onClose: () => void;
}

export function OverlayHeader({
  title,
  subtitle,
  toolbar,
  isBusy,
  onClose,
}: OverlayHeaderProps): ReactElement {
  const labels = useLabels();

  return (
    <View>
      <View className="flex-row items-start gap-2 pe-2 ps-4 pt-2">
        <View className="min-h-12 flex-1 justify-center py-2">
          <Text variant="title" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="x"
          label={labels.close}
          tone="muted"
          isDisabled={isBusy}
          onPress={onClose}
        />
      </View>
      {toolbar ? <View className="gap-2 px-4 pb-2 pt-1">{toolbar}</View> : null}
    </View>
  );
}
