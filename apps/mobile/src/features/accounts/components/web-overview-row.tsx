import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { SettingsRow } from "@ridgeboard/ui/components/settings-row";
import { useToast } from "@ridgeboard/ui/components/toast";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../../api/use-api-mutation";
import { useWriteGuard } from "../../../api/use-write-guard";
import { openBrowser } from "../../../device/open-browser";

export function WebOverviewRow(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { getWriteProps } = useWriteGuard();
  const mutation = useApiMutation(sessionRoutes.createWebLink);

  async function openOverview(): Promise<void> {
    const wasAllowed = await openBrowser(async () => (await mutation.send({}))?.url ?? null);
    if (!wasAllowed) toast.show({ tone: "warning", message: t("accounts.webLink.browserBlocked") });
  }

  return (
    <SettingsRow
      icon="external-link"
      title={t("accounts.webLink.open")}
      description={t("accounts.webLink.description")}
      isBusy={mutation.isPending}
      {...getWriteProps(() => void openOverview())}
    />
  );
}
