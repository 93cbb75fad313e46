import { type Invitation, invitationRoutes } from "@ridgeboard/domain/people/invitation-routes";
import { canInviteWithRole, canRevokeInvitation } from "@ridgeboard/domain/people/people-rules";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { ButtonProps } from "@ridgeboard/ui/components/button";
import type { Column, Sort } from "@ridgeboard/ui/components/data-list";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { useToast } from "@ridgeboard/ui/components/toast";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ApiList } from "../../../api/use-api-list";
import { useApiMutation } from "../../../api/use-api-mutation";
import { PagedList } from "../../../components/paged-list";
import { WriteButton } from "../../../components/write-button";
import { getRoleName } from "../../../i18n/role-name";
import { useFormat } from "../../../i18n/use-format";
import { useViewer } from "../../../state/use-session";
import { RevokeInvitationDialog } from "./revoke-invitation-dialog";

interface InvitationListProps {
  readonly list: ApiList<Invitation>;
  readonly header: ReactNode;
  readonly isFiltered: boolean;
  readonly sort: Sort;
  readonly onSortChange: (sort: Sort) => void;
  readonly inviteAction?: ButtonProps;
}

export function InvitationList({ inviteAction, ...props }: InvitationListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const toast = useToast();
  const viewer = useViewer();
  const [invitationToRevoke, setInvitationToRevoke] = useState<Invitation | null>(null);
  const resendMutation = useApiMutation(invitationRoutes.resendInvitation, {
    onSuccess: ({ email }) =>
      toast.show({ tone: "success", message: t("people.invitations.sent", { email }) }),
  });

  function renderRoleBadge({ role }: Invitation): ReactElement {
    return <Badge tone="accent" label={getRoleName(t, role)} />;
  }

  function renderExpiryBadge({ expired, expiresAt }: Invitation): ReactElement {
    if (expired) return <Badge tone="danger" label={t("people.invitations.expired")} />;
    return <Badge label={t("people.invitations.expires", { date: formatDate(expiresAt) })} />;
  }

  function renderActions(invitation: Invitation): ReactElement | null {
    const { id, email, role } = invitation;
    const canResend = canInviteWithRole(viewer.role, role);
    const canRevoke = canRevokeInvitation(viewer.role, role);
    if (!canResend && !canRevoke) return null;
    return (
      <View className="flex-row gap-1">
        {canRevoke && (
          <WriteButton
            variant="dangerGhost"
            size="compact"
            label={t("people.invitations.revoke")}
            aria-label={t("people.invitations.revokeNamed", { email })}
            onPress={() => setInvitationToRevoke(invitation)}
          />
        )}
        {canResend && (
          <WriteButton
            variant="secondary"
            size="compact"
            label={t("people.invitations.resend")}
            aria-label={t("people.invitations.resendNamed", { email })}
            isBusy={resendMutation.pendingInputs.some(({ params }) => params.id === id)}
            onPress={() => void resendMutation.send({ params: { id } })}
          />
        )}
      </View>
    );
  }

  const columns: Column<Invitation>[] = [
    {
      key: "email",
      title: t("accounts.email"),
      flex: 1.5,
      isSortable: true,
      render: ({ email }) => email,
    },
    { key: "role", title: t("people.members.role"), isSortable: true, render: renderRoleBadge },
    {
      key: "expiresAt",
      title: t("common.fields.status"),
      isSortable: true,
      render: renderExpiryBadge,
    },
    {
      key: "actions",
      title: t("common.fields.actions"),
      width: 260,
      align: "end",
      render: renderActions,
    },
  ];

  return (
    <>
      <PagedList
        {...props}
        columns={columns}
        renderCard={(invitation) => (
          <ListRow
            title={invitation.email}
            badges={
              <>
                {renderRoleBadge(invitation)}
                {renderExpiryBadge(invitation)}
              </>
            }
            actions={renderActions(invitation)}
          />
        )}
        empty={
          <EmptyState
            icon="mail"
            title={t("people.invitations.emptyTitle")}
            message={t("people.invitations.emptyMessage")}
            action={inviteAction}
          />
        }
      />
      {invitationToRevoke && (
        <RevokeInvitationDialog
          invitation={invitationToRevoke}
          onClose={() => setInvitationToRevoke(null)}
        />
      )}
    </>
  );
}
