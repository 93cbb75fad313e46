import { Skeleton } from "@ridgeboard/ui/components/skeleton";
import { StatGrid } from "@ridgeboard/ui/components/stat-grid";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const TILE_COUNT = 4;

export function OverviewSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.actions.loading")} className="gap-2">
      <StatGrid>
        {Array.from({ length: TILE_COUNT }, (_value, index) => (
          <Skeleton key={index} className="h-22 grow basis-36 rounded-2xl" />
        ))}
      </StatGrid>
      <Skeleton className="h-80 rounded-2xl" />
    </View>
  );
}
