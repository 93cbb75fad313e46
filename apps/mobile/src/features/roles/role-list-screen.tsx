import type { Role } from "@ridgeboard/domain/accounts/profile-routes";
import { type RoleDetail, roleRoutes } from "@ridgeboard/domain/people/role-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { Column } from "@ridgeboard/ui/components/data-list";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "../../components/add-button";
import { PagedList } from "../../components/paged-list";
import { getRoleName } from "../../i18n/role-name";
import { ScreenHeader } from "../../navigation/screen-header";
import { useUrlSort } from "../../navigation/use-url-sort";
import { useCanCall } from "../../state/use-session";
import { AddRoleDialog } from "./components/role-dialogs";
import { describeRole, ROLE_ICONS } from "./role-presentation";
import { ROLE_SORT_FIELDS, sortRoles } from "./sort-roles";
import { useRoles } from "./use-roles";

export function RoleListScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useRoles();
  const { sort, setSort, sortQuery } = useUrlSort({ shape: ROLE_SORT_FIELDS });
  const canAdd = useCanCall(roleRoutes.createRole);
  const [isAdding, setIsAdding] = useState(false);

  const columns: Column<RoleDetail>[] = [
    {
      key: "name",
      title: t("people.members.role"),
      isSortable: true,
      render: (role) => (
        <>
          <Text variant="strong">{getRoleName(t, role)}</Text>
          <Text variant="caption" tone="muted">
            {describeRole(t, role)}
          </Text>
        </>
      ),
    },
    {
      key: "memberCount",
      title: t("common.navigation.people"),
      width: 200,
      align: "end",
      isSortable: true,
      render: (role) => t("people.roles.memberCount", { count: role.memberCount }),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={t("people.roles.title")}
        actions={
          canAdd && <AddButton label={t("people.roles.add")} onPress={() => setIsAdding(true)} />
        }
      />
      <PagedList
        list={{ ...list, data: list.data && sortRoles(t, list.data, sortQuery) }}
        empty={null}
        columns={columns}
        sort={sort}
        onSortChange={setSort}
        onRowPress={openRole}
        renderCard={(role) => (
          <ListRow
            title={getRoleName(t, role)}
            subtitle={describeRole(t, role)}
            leading={<IconTile icon={ROLE_ICONS[role.kind]} />}
            badges={
              <Badge
                icon="users"
                label={t("people.roles.memberCount", { count: role.memberCount })}
              />
            }
            onPress={() => openRole(role)}
          />
        )}
      />
      {isAdding && (
        <AddRoleDialog
          roles={list.data ?? []}
          onAdded={openRole}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function openRole({ id }: Role): void {
  router.push(`/settings/roles/${id}`);
}
