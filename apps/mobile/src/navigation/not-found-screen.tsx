import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "./screen-header";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasHeader={false}>
      <ScreenHeader title={t("common.states.pageNotFoundTitle")} isHidden />
      <EmptyState
        icon="compass"
        title={t("common.states.pageNotFoundTitle")}
        message={t("common.states.notFoundMessage")}
        action={{
          label: t("common.states.goToDashboard"),
          onPress: () => router.dismissTo("/dashboard"),
        }}
      />
    </Screen>
  );
}
