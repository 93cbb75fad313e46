import type { Member } from "@ridgeboard/domain/people/member-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getRoleName } from "../../../i18n/role-name";
import { useProfile } from "../../../state/use-session";

export function MemberBadges({ member }: { readonly member: Member }): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  return (
    <View className="shrink flex-row flex-wrap gap-1">
      <Badge tone={member.active ? "accent" : "neutral"} label={getRoleName(t, member.role)} />
      {member.id === user.id && <Badge label={t("people.members.you")} />}
      {!member.active && <Badge tone="danger" label={t("people.members.deactivatedBadge")} />}
    </View>
  );
}
