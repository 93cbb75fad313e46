import { type Invitation, invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { type Member, memberRoutes } from "@ridgeboard/domain/people/member-routes";
import type { Sort } from "@ridgeboard/ui/components/data-list";
import { router } from "expo-router";
import { useState } from "react";
import { z } from "zod";

import { type ApiList, useApiList } from "../../api/use-api-list";
import { useUrlFilters } from "../../navigation/use-url-filters";
import { useUrlSort } from "../../navigation/use-url-sort";
import { useCanCall } from "../../state/use-session";

export const PEOPLE_VIEWS = ["active", "invited", "deactivated"] as const;

type PeopleView = (typeof PEOPLE_VIEWS)[number];

const filtersSchema = memberRoutes.listMembers.query.extend({ view: z.enum(PEOPLE_VIEWS) });

interface PeopleController {
  readonly view: PeopleView;
  readonly setView: (view: PeopleView) => void;
  readonly searchText: string;
  readonly setSearchText: (text: string) => void;
  readonly isFiltered: boolean;
  readonly sort: Sort;
  readonly setSort: (sort: Sort) => void;
  readonly members: ApiList<Member>;
  readonly invitations: ApiList<Invitation>;
  readonly isOnlyMember: boolean;
  readonly canInvite: boolean;
  readonly isInviteDialogOpen: boolean;
  readonly openInviteDialog: () => void;
  readonly closeInviteDialog: () => void;
}

export function usePeopleController(isInviteRequested: boolean): PeopleController {
  const { filters, setFilters, searchText, setSearchText } = useUrlFilters(filtersSchema);
  const { q, view = "active" } = filters;
  const status = view === "deactivated" ? "deactivated" : "active";
  const memberSort = useUrlSort(memberRoutes.listMembers.query);
  const invitationSort = useUrlSort(invitationRoutes.listInvitations.query);
  const { sort, setSort } = view === "invited" ? invitationSort : memberSort;
  const members = useApiList(memberRoutes.listMembers, {
    query: { q, status, ...memberSort.sortQuery },
  });
  const invitations = useApiList(invitationRoutes.listInvitations, {
    query: { q, ...invitationSort.sortQuery },
  });
  const canInvite = useCanCall(invitationRoutes.createInvitation);
  const [isInviting, setIsInviting] = useState(false);

  function closeInviteDialog(): void {
    setIsInviting(false);
    if (isInviteRequested) router.setParams({ invite: undefined });
  }

  return {
    view,
    // Members and invitations have different sort keys.
    setView: (nextView) => setFilters({ view: nextView, sort: undefined, order: undefined }),
    searchText,
    setSearchText,
    isFiltered: Boolean(q),
    sort,
    setSort,
    members,
    invitations,
    isOnlyMember:
      view === "active" &&
      !q &&
      !members.isFetching &&
      members.data?.length === 1 &&
      invitations.data?.length === 0,
    canInvite,
    isInviteDialogOpen: canInvite && (isInviting || isInviteRequested),
    openInviteDialog: () => setIsInviting(true),
    closeInviteDialog,
  };
}
