// The package's index would bundle the font of every icon set.
import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { View } from "react-native";
import { withUniwind } from "uniwind";

import { TEXT_TONE_CLASSES, type TextTone } from "../internal/tones";
import { useIsRtl } from "../theme/layout";

export type IconName = keyof typeof Feather.glyphMap | "scan";

const StyledFeather = withUniwind(Feather);
const DIRECTIONAL_NAME = /left|right|^(log-in|log-out|send|external-link|list|trending-.*)$/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  /** Name the left-to-right icon: directional icons mirror in a right-to-left layout. */
  readonly name: IconName;
  readonly size?: number;
  readonly tone?: TextTone;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, tone = "neutral" }: IconProps): ReactElement {
  const isMirrored = useIsRtl() && DIRECTIONAL_NAME.test(name);
  if (name === "scan") return <ScanIcon size={size} tone={tone} />;
  return (
    <StyledFeather
      aria-hidden
      name={name}
      size={size}
      className={TEXT_TONE_CLASSES[tone]}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}

/** Feather has no scan icon, and its frame without the line means "full screen". */
function ScanIcon(props: Omit<IconProps, "name">): ReactElement {
  return (
    <View>
      <Icon name="maximize" {...props} />
      <View className="absolute">
        <Icon name="minus" {...props} />
      </View>
    </View>
  );
}
