import type { WaitingGroup } from "@ridgeboard/domain/dashboard/dashboard-routes";
import { Badge } from "@ridgeboard/ui/components/badge";
import { Button } from "@ridgeboard/ui/components/button";
import { Card } from "@ridgeboard/ui/components/card";
import { Section } from "@ridgeboard/ui/components/section";
import { SettingsRow } from "@ridgeboard/ui/components/settings-row";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../i18n/use-format";
import { openScreen } from "../../../navigation/open-screen";
import { WAITING_PRESENTATIONS } from "../waiting-presentation";

export function WaitingList({
  groups,
}: {
  readonly groups: readonly WaitingGroup[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("dashboard.waiting.title")}>
      {groups.map((group) => (
        <WaitingCard key={group.kind} group={group} />
      ))}
    </Section>
  );
}

function WaitingCard({ group }: { readonly group: WaitingGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const { icon, tone, getItemPath, listPath } = WAITING_PRESENTATIONS[group.kind];
  const title = t(`dashboard.waiting.${group.kind}`);

  return (
    <Card role="group" aria-label={title} className="gap-0 overflow-hidden p-0">
      <View className="flex-row flex-wrap items-start justify-between pe-1 ps-4 pt-3">
        <Badge icon={icon} tone={tone} label={title} />
        {group.hasMore && (
          <Button
            variant="ghost"
            size="compact"
            label={t("dashboard.seeAll")}
            aria-label={t("dashboard.seeAllOf", { group: title })}
            className="-mt-3"
            onPress={() => router.navigate(listPath)}
          />
        )}
      </View>
      {group.items.map((item) => (
        <SettingsRow
          key={item.id}
          title={item.title}
          description={item.detail}
          value={item.date && formatCalendarDate(item.date)}
          onPress={() => openScreen(getItemPath(item.id))}
        />
      ))}
    </Card>
  );
}
