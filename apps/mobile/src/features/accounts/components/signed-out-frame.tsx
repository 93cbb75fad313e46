import { Banner } from "@ridgeboard/ui/components/banner";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "../../../api/use-is-online";
import { BackButton } from "../../../navigation/back-button";
import { ScreenHeader } from "../../../navigation/screen-header";
import { BrandMark } from "./brand-mark";
import { LanguageSwitch } from "./language-switch";

interface SignedOutFrameProps {
  readonly title: string;
  /** The first screen has no back button, and on phones no header. */
  readonly isStartScreen?: boolean;
  /** Defaults to `isStartScreen`. */
  readonly hasLanguageSwitch?: boolean;
  readonly children: ReactNode;
}

/** A narrow page. On a wide screen it is centred under its title, beside a brand panel. */
export function SignedOutFrame({
  title,
  isStartScreen = false,
  hasLanguageSwitch = isStartScreen,
  children,
}: SignedOutFrameProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const hasHeader = !isWide && !isStartScreen;
  const languageSwitch = hasLanguageSwitch && <LanguageSwitch />;

  return (
    <View className="flex-1 flex-row">
      <ScreenHeader title={title} isHidden={!hasHeader} actions={hasHeader && languageSwitch} />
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
                {languageSwitch}
              </View>
            )}
            {!isOnline && (
              <Banner tone="warning" icon="wifi-off" message={t("accounts.offlineNotice")} />
            )}
            {children}
          </View>
        </Screen>
      </View>
    </View>
  );
}
