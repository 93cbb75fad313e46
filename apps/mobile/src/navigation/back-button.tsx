import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { type Href, router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TABS } from "./sections";

/** Without a previous screen, as after a deep link, it opens the URL's parent instead. */
export function BackButton({
  hasPreviousScreen,
}: {
  readonly hasPreviousScreen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();

  function goBack(): void {
    if (hasPreviousScreen) router.back();
    else router.replace(getParentPath(pathname) as Href);
  }

  return <IconButton icon="arrow-left" label={t("common.actions.back")} onPress={goBack} />;
}

function getParentPath(pathname: string): string {
  const isInsideTab = TABS.some((tab) => pathname.startsWith(`${tab.path}/`));
  return isInsideTab ? pathname.slice(0, pathname.lastIndexOf("/")) : "/";
}
