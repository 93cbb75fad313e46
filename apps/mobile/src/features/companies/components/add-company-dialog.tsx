import type { Company } from "@ridgeboard/domain/accounts/profile-routes";
import { companyRoutes } from "@ridgeboard/domain/people/company-routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanyFields, suggestCompanyFields } from "../../../components/company-fields";
import { FormDialog } from "../../../forms/form-dialog";
import { FormTextField } from "../../../forms/form-fields";
import { useApiForm } from "../../../forms/use-api-form";

interface AddCompanyDialogProps {
  readonly onAdded: (company: Company) => void;
  readonly onClose: () => void;
}

export function AddCompanyDialog({ onAdded, onClose }: AddCompanyDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm(companyRoutes.createCompany, {
    defaultValues: { name: "", ...suggestCompanyFields() },
    toInput: (body) => ({ body }),
    onSuccess: (company) => {
      onClose();
      onAdded(company);
    },
  });

  return (
    <FormDialog
      form={form}
      title={t("people.companies.add")}
      subtitle={t("people.companies.addSubtitle")}
      submitLabel={t("people.companies.create")}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label={t("people.companies.name")} autoFocus />
      <CompanyFields form={form} />
    </FormDialog>
  );
}
