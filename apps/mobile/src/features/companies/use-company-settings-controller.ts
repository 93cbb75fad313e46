import type { Company } from "@ridgeboard/domain/accounts/profile-routes";
import { type CompanySettings, companyRoutes } from "@ridgeboard/domain/people/company-routes";
import { useToast } from "@ridgeboard/ui/components/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ApiMutation, useApiMutation } from "../../api/use-api-mutation";
import { pickChangedValues } from "../../forms/pick-changed-values";
import { type Form, useSchemaForm } from "../../forms/use-schema-form";
import { useCompany } from "../../state/use-session";

interface CompanySettingsController {
  readonly form: Form<CompanySettings>;
  readonly mutation: ApiMutation<typeof companyRoutes.updateCompany>;
  /** Submitted settings whose change of currency the user has yet to confirm. */
  readonly unconfirmedSettings: CompanySettings | null;
  readonly saveSettings: (settings: CompanySettings) => Promise<unknown>;
  readonly closeConfirmation: () => void;
}

export function useCompanySettingsController(): CompanySettingsController {
  // The form and the mutation refer to each other, which the React Compiler cannot order.
  "use no memo";
  const { t } = useTranslation();
  const toast = useToast();
  const company = useCompany();
  const [savedSettings, setSavedSettings] = useState(() => pickSettings(company));
  const [unconfirmedSettings, setUnconfirmedSettings] = useState<CompanySettings | null>(null);

  const form: Form<CompanySettings> = useSchemaForm(companyRoutes.updateCompany.body, {
    defaultValues: savedSettings,
    onSubmit: (settings) =>
      settings.currency === savedSettings.currency
        ? saveSettings(settings)
        : setUnconfirmedSettings(settings),
  });
  const mutation = useApiMutation(companyRoutes.updateCompany, {
    errorDisplay: "inline",
    onSuccess: (savedCompany) => {
      const settings = pickSettings(savedCompany);
      setSavedSettings(settings);
      form.reset(settings);
      setUnconfirmedSettings(null);
      toast.show({ tone: "success", message: t("people.companies.saved") });
    },
  });

  function saveSettings(settings: CompanySettings): Promise<unknown> {
    return mutation.send({ body: pickChangedValues(savedSettings, settings) });
  }

  return {
    form,
    mutation,
    unconfirmedSettings,
    saveSettings,
    closeConfirmation: () => setUnconfirmedSettings(null),
  };
}

function pickSettings({ name, currency, timeZone }: Company): CompanySettings {
  return { name, currency, timeZone };
}
