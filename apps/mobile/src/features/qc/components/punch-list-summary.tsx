import type { Job } from "@ridgeboard/domain/jobs/job-routes";
import { Icon } from "@ridgeboard/ui/components/icon";
import { IconTile } from "@ridgeboard/ui/components/icon-tile";
import { ListRow } from "@ridgeboard/ui/components/list-row";
import { Text } from "@ridgeboard/ui/components/text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getOpenItems } from "../qc-presentation";
import { usePunchList } from "../use-qc-reviews";
import { PunchListProgress } from "./punch-list-progress";

const MAX_LISTED_ITEM_COUNT = 3;

/** The first open items of a rejected job, as a link to its punch list. */
export function PunchListSummary({ job }: { readonly job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const punchList = usePunchList(job.id);
  if (job.status !== "in_progress" || punchList.length === 0) return null;
  const openItems = getOpenItems(punchList);

  return (
    <ListRow
      title={t("qc.punchList.title")}
      leading={<IconTile icon="tool" tone={openItems.length > 0 ? "warning" : "success"} />}
      onPress={() => router.navigate(`/jobs/${job.id}/punch-list`)}
    >
      <View className="gap-1 pb-1">
        {openItems.slice(0, MAX_LISTED_ITEM_COUNT).map(({ id, title }) => (
          <View key={id} className="flex-row items-center gap-2">
            <Icon name="x" size={14} tone="danger" />
            <Text variant="caption" numberOfLines={2}>
              {title}
            </Text>
          </View>
        ))}
      </View>
      <PunchListProgress punchList={punchList} />
    </ListRow>
  );
}
