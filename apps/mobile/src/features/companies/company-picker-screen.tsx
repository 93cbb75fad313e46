import type { Company } from "@ridgeboard/domain/accounts/profile-routes";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Button } from "@ridgeboard/ui/components/button";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import { useToast } from "@ridgeboard/ui/components/toast";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WriteButton } from "../../components/write-button";
import { getErrorText } from "../../i18n/error-text";
import { getRoleName } from "../../i18n/role-name";
import { ScreenHeader } from "../../navigation/screen-header";
import { useServices } from "../../state/services-context";
import { useProfile, useSession } from "../../state/use-session";
import { DeleteAccountDialog } from "../accounts";
import { AddCompanyDialog } from "./components/add-company-dialog";

export function CompanyPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { invalidateTopics } = useServices();
  const { company: activeCompany, selectCompany, signOut } = useSession();
  const { user, companies } = useProfile();
  const [dialog, setDialog] = useState<"add" | "deleteAccount" | null>(null);
  const closeDialog = (): void => setDialog(null);

  function openCompany({ id }: Company): void {
    selectCompany(id).catch((error: Error) =>
      toast.show({ tone: "danger", message: getErrorText(t, error) }),
    );
  }

  return (
    <Screen width="narrow" onRefresh={() => invalidateTopics(["account"])}>
      <ScreenHeader title={t("people.companies.choose")} />
      {companies.length === 0 ? (
        <EmptyState
          icon="briefcase"
          title={t("people.companies.emptyTitle")}
          message={t("people.companies.emptyMessage")}
        />
      ) : (
        <View className="gap-2">
          {companies.map((company) => (
            <ListRow
              key={company.id}
              title={company.name}
              subtitle={getRoleName(t, company.role)}
              leading={<Avatar name={company.name} />}
              badges={
                company.id === activeCompany?.id && (
                  <Badge tone="success" icon="check" label={t("people.companies.current")} />
                )
              }
              onPress={() => openCompany(company)}
            />
          ))}
        </View>
      )}
      <WriteButton
        variant={companies.length === 0 ? "primary" : "secondary"}
        icon="plus"
        label={t("people.companies.add")}
        onPress={() => setDialog("add")}
      />
      {activeCompany === null && (
        <View>
          <Text variant="caption" tone="muted" align="center">
            {t("people.companies.signedInAs", { email: user.email })}
          </Text>
          <Button variant="ghost" label={t("settings.signOut")} onPress={() => void signOut()} />
          {companies.length === 0 && (
            <WriteButton
              variant="dangerGhost"
              label={t("accounts.deletion.action")}
              onPress={() => setDialog("deleteAccount")}
            />
          )}
        </View>
      )}
      {dialog === "add" && <AddCompanyDialog onAdded={openCompany} onClose={closeDialog} />}
      {dialog === "deleteAccount" && <DeleteAccountDialog onClose={closeDialog} />}
    </Screen>
  );
}
