import { Text } from "@ridgeboard/ui/components/text";
import { useIsRtl } from "@ridgeboard/ui/theme";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeInLeft, FadeInRight } from "react-native-reanimated";

import type { WizardStepKey } from "../wizard-step-props";

const TRANSITION_DURATION_MS = 200;

interface StepFrameProps {
  readonly stepKey: WizardStepKey;
  readonly direction: "forward" | "backward" | null;
  readonly children: ReactNode;
}

/** A step's heading and its transition. Reanimated skips the transition under reduced motion. */
export function StepFrame({ stepKey, direction, children }: StepFrameProps): ReactElement {
  const { t } = useTranslation();
  const isRtl = useIsRtl();
  const animations = isRtl
    ? { forward: FadeInLeft, backward: FadeInRight }
    : { forward: FadeInRight, backward: FadeInLeft };

  return (
    <Animated.View
      entering={direction ? animations[direction].duration(TRANSITION_DURATION_MS) : undefined}
    >
      <View className="gap-4">
        <View className="gap-1">
          <Text variant="title">{t(`jobs.wizard.${stepKey}.title`)}</Text>
          <Text tone="muted">{t(`jobs.wizard.${stepKey}.description`)}</Text>
        </View>
        {children}
      </View>
    </Animated.View>
  );
}
