import Feather from "@expo/vector-icons/Feather";
import { useFontNames, useIsRtl, useThemeColors } from "@ridgeboard/ui/theme";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCompany } from "../state/use-session";
import { canViewSection, TABS } from "./sections";
import { useLinkedTabNames } from "./use-linked-tab-names";

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCompany();
  const colors = useThemeColors();
  const fonts = useFontNames();
  const isRtl = useIsRtl();
  const linkedTabNames = useLinkedTabNames();

  return (
    <NativeTabs
      backgroundColor={colors.surface}
      iconColor={{ default: colors.muted, selected: colors.accentText }}
      indicatorColor={colors.accentTint}
      labelStyle={{
        default: { fontFamily: fonts.strong, color: colors.muted },
        selected: { fontFamily: fonts.strong, color: colors.accentText },
      }}
      labelVisibilityMode="labeled"
      tintColor={colors.accentText}
      disableTransparentOnScrollEdge
      // On iOS the tab bar would follow the phone's language and ignore forceRTL.
      unstable_nativeProps={{ direction: isRtl ? "rtl" : "ltr" }}
    >
      {TABS.map((tab) => (
        <NativeTabs.Trigger
          key={tab.name}
          name={tab.name}
          hidden={!canViewSection(role, tab) && !linkedTabNames.includes(tab.name)}
        >
          <NativeTabs.Trigger.Label>{t(`common.navigation.${tab.name}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            sf={tab.sfSymbol}
            src={<NativeTabs.Trigger.VectorIcon family={Feather} name={tab.icon} />}
          />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
