import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { BackButton } from "../../../navigation/back-button";
import { ScreenHeader } from "../../../navigation/screen-header";
import { BrandMark } from "./brand-mark";
import { LanguageSwitch } from "./language-switch";

interface SignedOutFrameProps {
  readonly title: string;
  /** The first screen has a language switch in place of a back button, and on phones no header. */
  readonly isStartScreen?: boolean;
  readonly children: ReactNode;
}

/** A narrow page. On a wide screen it is centred under its title, beside a brand panel. */
export function SignedOutFrame({
  title,
  isStartScreen = false,
  children,
}: SignedOutFrameProps): ReactElement {
  const isWide = useIsWide();
  const hasHeader = !isWide && !isStartScreen;

  return (
    <View className="flex-1 flex-row">
      <ScreenHeader title={title} isHidden={!hasHeader} />
      {isWide && (
        <View className="w-2/5 justify-center bg-accent-tint p-8">
          <BrandMark />
        </View>
      )}
      <View className="flex-1">
        <Screen width="narrow" hasHeader={hasHeader}>
          <View className={isWide ? "grow justify-center gap-6 py-6" : "gap-6"}>
            {isWide && (
              <View className="flex-row items-center gap-1">
                {!isStartScreen && (
                  <View className="-ms-3">
                    <BackButton hasPreviousScreen={router.canGoBack()} />
                  </View>
                )}
                <Text variant="heading" className="grow">
                  {title}
                </Text>
                {isStartScreen && <LanguageSwitch />}
              </View>
            )}
            {children}
          </View>
        </Screen>
      </View>
    </View>
  );
}
