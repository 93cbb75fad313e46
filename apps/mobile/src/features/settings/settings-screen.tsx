import { sessionRoutes } from "@ridgeboard/domain/accounts/session-routes";
import { Columns } from "@ridgeboard/ui/components/columns";
import { ConfirmDialog } from "@ridgeboard/ui/components/confirm-dialog";
import { Screen } from "@ridgeboard/ui/components/screen";
import { SettingsGroup } from "@ridgeboard/ui/components/settings-group";
import { SettingsRow } from "@ridgeboard/ui/components/settings-row";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { useHasSidebar } from "../../navigation/use-has-sidebar";
import { useCanCall, useCompany, useProfile, useSession } from "../../state/use-session";
import { WebOverviewRow } from "../accounts";
import { useUnsentUploadCount } from "../documents";
import { PushPermissionHint } from "../notifications";
import { AccountCard } from "./components/account-card";
import { LanguageRow, ThemeRow } from "./components/preference-rows";
import { SETTINGS_LINKS, type SettingsLink } from "./settings-links";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { user } = useProfile();
  const company = useCompany();
  const hasSidebar = useHasSidebar();
  const canOpenWebOverview = useCanCall(sessionRoutes.createWebLink);
  const unsentUploadCount = useUnsentUploadCount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const links = SETTINGS_LINKS.filter(({ access }) => access?.isAllowed(company.role) ?? true);

  function renderLinks(group: SettingsLink["group"]): ReactElement[] {
    return links
      .filter((link) => link.group === group)
      .map(({ titleKey, icon, href }) => (
        <SettingsRow
          key={titleKey}
          icon={icon}
          title={t(titleKey)}
          onPress={() => router.navigate(href)}
        />
      ));
  }

  return (
    <Screen width="full">
      <ScreenHeader title={t("common.navigation.settings")} />
      <AccountCard user={user} company={company} />
      <Columns
        start={
          <SettingsGroup title={t("settings.companyGroup")}>
            {renderLinks("company")}
            {canOpenWebOverview && !hasSidebar && <WebOverviewRow />}
          </SettingsGroup>
        }
        end={
          <>
            <SettingsGroup title={t("settings.settingsGroup")}>
              <LanguageRow />
              <ThemeRow />
            </SettingsGroup>
            <PushPermissionHint />
            <SettingsGroup title={t("settings.accountGroup")}>
              {renderLinks("account")}
              <SettingsRow
                icon="log-out"
                tone="danger"
                title={t("settings.signOut")}
                onPress={() => setIsConfirmingSignOut(true)}
              />
            </SettingsGroup>
          </>
        }
      />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t("settings.signOutTitle")}
          message={t("settings.signOutMessage")}
          error={unsentUploadCount > 0 ? t("documents.uploads.signOutWarning") : undefined}
          confirmLabel={t("settings.signOut")}
          isDestructive
          onConfirm={() => void signOut()}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
