import { Logo } from "@ridgeboard/ui/components/logo";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** The logo, name and tagline. On a wide screen it stands beside the page's own heading. */
export function BrandMark(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View className="items-center gap-1">
      <Logo size={isWide ? 144 : 72} />
      <Text variant={isWide ? "figure" : "heading"} align="center">
        {t("common.appName")}
      </Text>
      <Text tone="muted" align="center">
        {t("accounts.signIn.tagline")}
      </Text>
    </View>
  );
}
