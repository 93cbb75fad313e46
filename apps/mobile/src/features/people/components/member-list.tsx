import type { Member } from "@ridgeboard/domain/people/member-routes";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import type { Column, Sort } from "@ridgeboard/ui/components/data-list";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ApiList } from "../../../api/use-api-list";
import { PagedList } from "../../../components/paged-list";
import { useFormat } from "../../../i18n/use-format";
import { MemberBadges } from "./member-badges";

interface MemberListProps {
  readonly list: ApiList<Member>;
  readonly header: ReactNode;
  readonly isFiltered: boolean;
  readonly sort: Sort;
  readonly onSortChange: (sort: Sort) => void;
}

export function MemberList(props: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  const columns: Column<Member>[] = [
    { key: "name", title: t("common.fields.name"), isSortable: true, render: renderNameCell },
    {
      key: "email",
      title: t("accounts.email"),
      isSortable: true,
      render: ({ email }) => email,
    },
    {
      key: "role",
      title: t("people.members.role"),
      isSortable: true,
      render: (member) => <MemberBadges member={member} />,
    },
    {
      key: "joinedAt",
      title: t("people.members.joined"),
      width: 150,
      isSortable: true,
      render: ({ joinedAt }) => formatDate(joinedAt),
    },
  ];

  return (
    <PagedList
      {...props}
      columns={columns}
      onRowPress={openMember}
      renderCard={(member) => (
        <ListRow
          title={member.displayName}
          subtitle={member.email}
          leading={<Avatar name={member.displayName} />}
          badges={<MemberBadges member={member} />}
          onPress={() => openMember(member)}
        />
      )}
      // The active members always include the viewer.
      empty={
        <EmptyState
          icon="user-check"
          title={t("people.members.noneDeactivatedTitle")}
          message={t("people.members.noneDeactivatedMessage")}
        />
      }
    />
  );
}

function renderNameCell({ displayName }: Member): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-3">
      <Avatar name={displayName} size="small" />
      <Text variant="strong" numberOfLines={2}>
        {displayName}
      </Text>
    </View>
  );
}

function openMember({ id }: Member): void {
  router.push(`/settings/people/${id}`);
}
