import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Screen } from "@ridgeboard/ui/components/screen";
import { reloadAppAsync } from "expo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** The error boundary of every screen. A restart also recovers from a script that failed to load. */
export function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={t("common.states.crashTitle")}
        message={t("common.states.crashMessage")}
        action={{ label: t("common.states.restart"), onPress: () => void reloadAppAsync() }}
      />
    </Screen>
  );
}
