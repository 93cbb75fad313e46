import { MAX_SEARCH_LENGTH } from "@ridgeboard/domain/api/pagination";
import { Banner } from "@ridgeboard/ui/components/banner";
import { Button } from "@ridgeboard/ui/components/button";
import { FilterChips } from "@ridgeboard/ui/components/filter-chips";
import { IconButton } from "@ridgeboard/ui/components/icon-button";
import { SearchField } from "@ridgeboard/ui/components/search-field";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useWriteGuard } from "../../api/use-write-guard";
import { AddButton } from "../../components/add-button";
import { ScreenHeader } from "../../navigation/screen-header";
import { InvitationList } from "./components/invitation-list";
import { InviteDialog } from "./components/invite-dialog";
import { MemberList } from "./components/member-list";
import { PEOPLE_VIEWS, usePeopleController } from "./use-people-controller";

interface PeopleScreenProps {
  readonly isInviteRequested: boolean;
}

export function PeopleScreen({ isInviteRequested }: PeopleScreenProps): ReactElement {
  const { t } = useTranslation();
  const { getWriteProps } = useWriteGuard();
  const isWide = useIsWide();
  const controller = usePeopleController(isInviteRequested);
  const { view, setView, isFiltered, canInvite, openInviteDialog } = controller;
  const inviteAction = canInvite
    ? { label: t("people.invitations.invite"), ...getWriteProps(openInviteDialog) }
    : undefined;
  const rolesAction = {
    icon: "shield",
    label: t("people.roles.title"),
    onPress: (): void => router.push("/settings/roles"),
  } as const;

  const header = (
    <>
      <SearchField
        label={t("people.members.search")}
        maxLength={MAX_SEARCH_LENGTH}
        value={controller.searchText}
        onChangeText={controller.setSearchText}
      />
      <FilterChips
        label={t("people.members.filter")}
        options={PEOPLE_VIEWS.map((value) => ({
          value,
          label: t(`people.members.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {controller.isOnlyMember && (
        <Banner icon="user-plus" message={t("people.members.aloneMessage")} action={inviteAction} />
      )}
    </>
  );

  return (
    <>
      <ScreenHeader
        title={t("common.navigation.people")}
        actions={
          <>
            {isWide ? (
              <Button {...rolesAction} variant="ghost" size="compact" />
            ) : (
              <IconButton {...rolesAction} />
            )}
            {canInvite && (
              <AddButton label={t("people.invitations.invite")} onPress={openInviteDialog} />
            )}
          </>
        }
      />
      {view === "invited" ? (
        <InvitationList
          list={controller.invitations}
          sort={controller.sort}
          onSortChange={controller.setSort}
          header={header}
          isFiltered={isFiltered}
          inviteAction={inviteAction}
        />
      ) : (
        <MemberList
          list={controller.members}
          sort={controller.sort}
          onSortChange={controller.setSort}
          header={header}
          isFiltered={isFiltered}
        />
      )}
      {controller.isInviteDialogOpen && (
        <InviteDialog onSent={() => setView("invited")} onClose={controller.closeInviteDialog} />
      )}
    </>
  );
}
