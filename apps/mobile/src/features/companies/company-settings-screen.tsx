import { companyRoutes } from "@ridgeboard/domain/people/company-routes";
import { formatMoney } from "@ridgeboard/locales/format-number";
import { getCurrencyName } from "@ridgeboard/locales/region-names";
import { Screen } from "@ridgeboard/ui/components/screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CompanyFields } from "../../components/company-fields";
import { ErrorBanner } from "../../components/error-banner";
import { PermissionGate } from "../../components/permission-gate";
import { WriteConfirmDialog } from "../../components/write-confirm-dialog";
import { FormTextField } from "../../forms/form-fields";
import { SubmitButton } from "../../forms/submit-button";
import { UnsavedChangesGuard } from "../../forms/unsaved-changes-guard";
import { ScreenHeader } from "../../navigation/screen-header";
import { usePreferences } from "../../state/use-preferences";
import { useCompany } from "../../state/use-session";
import { useCompanySettingsController } from "./use-company-settings-controller";

const EXAMPLE_AMOUNT = "100.00";

export function CompanySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t("people.companies.settings")} />
      <PermissionGate route={companyRoutes.updateCompany}>
        <CompanySettingsForm />
      </PermissionGate>
    </>
  );
}

function CompanySettingsForm(): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { currency } = useCompany();
  const { form, mutation, unconfirmedSettings, saveSettings, closeConfirmation } =
    useCompanySettingsController();

  return (
    <Screen
      footer={
        <SubmitButton form={form} label={t("common.actions.save")} isDisabled={!form.isDirty} />
      }
    >
      <View className="gap-4">
        <FormTextField form={form} name="name" label={t("people.companies.name")} />
        <CompanyFields form={form} />
        {!unconfirmedSettings && <ErrorBanner error={mutation.error} onRetry={form.submit} />}
      </View>
      <UnsavedChangesGuard isDirty={form.isDirty} />
      {unconfirmedSettings && (
        <WriteConfirmDialog
          mutation={mutation}
          title={t("people.companies.currencyTitle", {
            currency: getCurrencyName(unconfirmedSettings.currency, locale),
          })}
          message={t("people.companies.currencyMessage", {
            previousAmount: formatMoney(EXAMPLE_AMOUNT, currency, locale),
            amount: formatMoney(EXAMPLE_AMOUNT, unconfirmedSettings.currency, locale),
          })}
          confirmLabel={t("people.companies.currencyConfirm")}
          onConfirm={() => void saveSettings(unconfirmedSettings)}
          onClose={closeConfirmation}
        />
      )}
    </Screen>
  );
}
