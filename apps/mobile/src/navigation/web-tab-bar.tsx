import { Divider } from "@ridgeboard/ui/components/divider";
import { Logo } from "@ridgeboard/ui/components/logo";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router, usePathname } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { NotificationBell } from "../features/notifications";
import { useCompany } from "../state/use-session";
import { SectionLink } from "./section-link";
import { canViewSection, OFFICE_SECTIONS, type Section, TABS } from "./sections";

/** A bottom bar on narrow pages and a sidebar on wide ones. */
export function WebTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const isWide = useIsWide();
  const pathname = usePathname();
  const tabs = TABS.filter((tab) => canViewSection(company.role, tab));
  const officeSections = OFFICE_SECTIONS.filter(
    (section) => isWide && canViewSection(company.role, section),
  );
  const currentSection = [...officeSections, ...tabs].find(({ path }) => pathname.startsWith(path));

  /** Returns to a section's screen when its stack holds one, instead of pushing a second copy. */
  function openSection({ path }: Section): void {
    const [, tabName = "", screenName = "index"] = path.split("/");
    const stack = state.routes.find((route) => route.name === tabName)?.state;
    const openRoute = stack?.routes.find(({ name }) =>
      [screenName, `${screenName}/index`].includes(name),
    );
    if (!openRoute) router.navigate(path);
    else if (pathname.startsWith(`/${tabName}`)) router.dismissTo(path);
    else navigation.navigate(tabName, { screen: openRoute.name, pop: true });
  }

  function renderLink(section: Section): ReactElement {
    return (
      <SectionLink
        key={section.name}
        section={section}
        isCurrent={section === currentSection}
        onOpen={openSection}
      />
    );
  }

  if (!isWide) {
    return (
      <View
        role="navigation"
        aria-label={t("common.navigation.label")}
        className="flex-row border-t border-border bg-surface"
      >
        {tabs.map(renderLink)}
      </View>
    );
  }
  return (
    <View
      role="navigation"
      aria-label={t("common.navigation.label")}
      className="w-[15rem] border-e border-border bg-surface"
    >
      <ScrollView contentContainerClassName="gap-1 px-3 py-2">
        <View className="flex-row items-center gap-2 ps-2">
          <Logo size={36} />
          <Text variant="rowTitle" className="flex-1">
            {t("common.appName")}
          </Text>
          <NotificationBell />
        </View>
        <Text variant="label" tone="muted" numberOfLines={2} className="mx-3 mb-2">
          {company.name}
        </Text>
        {tabs.slice(0, -1).map(renderLink)}
        <View className="py-2">
          <Divider />
        </View>
        {[...officeSections, ...tabs.slice(-1)].map(renderLink)}
      </ScrollView>
    </View>
  );
}
