import { canInviteWithRole } from "@ridgeboard/domain/people/people-rules";
import { Banner } from "@ridgeboard/ui/components/banner";
import { RadioGroup } from "@ridgeboard/ui/components/radio-group";
import { SkeletonList } from "@ridgeboard/ui/components/skeleton";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryPlaceholder } from "../../../components/query-state";
import { type FormFieldProps, useFormField } from "../../../forms/use-form-field";
import { useViewer } from "../../../state/use-session";
import { listRoleOptions, useRoles } from "../../roles";

/** Offers the roles that the viewer may give. The form's value is a role id. */
export function RoleField<Values extends { roleId: string }>({
  form,
  name,
}: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const viewer = useViewer();
  const list = useRoles();
  const { value, onChange, error } = useFormField(form, name);

  if (list.data === undefined)
    return <QueryPlaceholder query={list} skeleton={<SkeletonList rowCount={3} />} />;
  const roles = list.data.filter((role) => canInviteWithRole(viewer.role, role));
  if (roles.length === 0)
    return <Banner tone="warning" message={t("people.invitations.noRoles")} />;
  return (
    <RadioGroup
      label={t("people.members.role")}
      options={listRoleOptions(t, roles)}
      value={value as string}
      error={error && t("people.members.roleRequired")}
      onChange={onChange}
    />
  );
}
