import { hasErrorCode } from "@ridgeboard/domain/errors/api-error";
import { EmptyState } from "@ridgeboard/ui/components/empty-state";
import { Logo } from "@ridgeboard/ui/components/logo";
import { SkeletonList } from "@ridgeboard/ui/components/skeleton";
import { Text } from "@ridgeboard/ui/components/text";
import { useIsWide } from "@ridgeboard/ui/theme";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryPlaceholder } from "../../components/query-state";
import { getRoleName } from "../../i18n/role-name";
import { SignedOutFrame } from "../accounts";
import { AcceptInvitationForm } from "./components/accept-invitation-form";
import { useAcceptInvitationController } from "./use-accept-invitation-controller";

export function AcceptInvitationScreen({ token }: { readonly token: string }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { query, hasJoined, openCompany } = useAcceptInvitationController(token);

  function renderContent(): ReactElement {
    const invitation = query.data;
    if (hasJoined) return <SkeletonList rowCount={3} />;
    if (hasErrorCode(query.error, "invitation_invalid")) {
      return (
        <EmptyState
          icon="link"
          tone="neutral"
          title={t("common.states.linkExpiredTitle")}
          message={t("people.accept.invalidMessage")}
          action={{ label: t("people.accept.openApp"), onPress: () => router.replace("/") }}
        />
      );
    }
    if (!invitation)
      return <QueryPlaceholder query={query} skeleton={<SkeletonList rowCount={3} />} />;

    const { companyName, inviterName, role } = invitation;
    const align = isWide ? "start" : "center";
    return (
      <>
        <View className={isWide ? "gap-1" : "items-center gap-2"}>
          {!isWide && <Logo size={56} />}
          <Text variant={isWide ? "title" : "heading"} align={align}>
            {t("people.accept.heading", { companyName })}
          </Text>
          <Text tone="muted" align={align}>
            {t("people.accept.summary", { inviterName, roleName: getRoleName(t, role) })}
          </Text>
        </View>
        <AcceptInvitationForm
          token={token}
          invitation={invitation}
          onAccepted={(acceptance) => openCompany(invitation, acceptance)}
        />
      </>
    );
  }

  return (
    <SignedOutFrame title={t("people.accept.title")} hasLanguageSwitch>
      {renderContent()}
    </SignedOutFrame>
  );
}
