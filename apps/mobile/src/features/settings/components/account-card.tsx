import type { Company, Profile } from "@ridgeboard/domain/accounts/profile-routes";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { Badge } from "@ridgeboard/ui/components/badge";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getRoleName } from "../../../i18n/role-name";

interface AccountCardProps {
  readonly user: Profile["user"];
  readonly company: Company;
}

export function AccountCard({ user, company }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={user.displayName}
      subtitle={user.email}
      leading={<Avatar name={user.displayName} size="large" />}
      badges={
        <>
          <Badge tone="accent" label={getRoleName(t, company.role)} />
          <Badge label={company.name} />
        </>
      }
    />
  );
}
