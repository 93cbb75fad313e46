import type { Member } from "@ridgeboard/domain/people/member-routes";
import { Avatar } from "@ridgeboard/ui/components/avatar";
import { ButtonRow } from "@ridgeboard/ui/components/button-row";
import { Columns } from "@ridgeboard/ui/components/columns";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Screen } from "@ridgeboard/ui/components/screen";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryState } from "../../components/query-state";
import { WriteButton } from "../../components/write-button";
import { useFormat } from "../../i18n/use-format";
import { ScreenHeader } from "../../navigation/screen-header";
import { MemberBadges } from "./components/member-badges";
import { ChangeRoleDialog, MemberStatusDialog } from "./components/member-dialogs";
import { MemberEquipment, MemberJobs } from "./components/member-records";
import { useMemberController } from "./use-member-controller";

export function MemberScreen({ memberId }: { readonly memberId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isWide = useIsWide();
  const controller = useMemberController(memberId);
  const { jobList, equipmentList, canChangeRole, canChangeStatus, dialog, setDialog } = controller;
  const closeDialog = (): void => setDialog(null);

  function renderActions(member: Member): ReactElement | null {
    if (!canChangeRole && !canChangeStatus) return null;
    const statusAction = member.active ? "deactivate" : "reactivate";
    return (
      <ButtonRow>
        {canChangeRole && (
          <WriteButton
            variant="secondary"
            label={t("people.members.changeRole")}
            onPress={() => setDialog("changeRole")}
          />
        )}
        {canChangeStatus && (
          <WriteButton
            variant={member.active ? "secondary" : "primary"}
            label={t(`people.members.${statusAction}.label`)}
            onPress={() => setDialog(statusAction)}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <Screen width="full" onRefresh={controller.refreshData}>
      <ScreenHeader title={controller.query.data?.displayName ?? t("people.members.detailTitle")} />
      <QueryState query={controller.query}>
        {(member) => (
          <>
            <View className="gap-4">
              <ListRow
                title={member.displayName}
                subtitle={member.email}
                leading={<Avatar name={member.displayName} size="large" />}
                badges={<MemberBadges member={member} />}
                actions={isWide && <View className="pe-2">{renderActions(member)}</View>}
              >
                <Text variant="caption" tone="muted">
                  {t("people.members.joinedOn", { date: formatDate(member.joinedAt) })}
                </Text>
              </ListRow>
              {!isWide && renderActions(member)}
            </View>
            <Columns
              start={equipmentList && <MemberEquipment list={equipmentList} />}
              end={jobList && <MemberJobs list={jobList} />}
            />
            {dialog === "changeRole" && <ChangeRoleDialog member={member} onClose={closeDialog} />}
            {(dialog === "deactivate" || dialog === "reactivate") && (
              <MemberStatusDialog
                member={member}
                action={dialog}
                heldEquipment={equipmentList?.data ?? []}
                onClose={closeDialog}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
