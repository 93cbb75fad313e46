import { Skeleton, SkeletonList } from "@ridgeboard/ui/components/skeleton";
import { StatGrid } from "@ridgeboard/ui/components/stat-grid";
import { useIsWide } from "@ridgeboard/ui/theme";
import type { ReactElement } from "react";

const TILE_COUNT = 4;

export function DashboardSkeleton(): ReactElement {
  const isWide = useIsWide();
  return (
    <>
      <StatGrid>
        {Array.from({ length: TILE_COUNT }, (_value, index) => (
          <Skeleton
            key={index}
            className={`grow rounded-2xl ${isWide ? "h-25" : "h-20 basis-[40%]"}`}
          />
        ))}
      </StatGrid>
      <SkeletonList rowCount={3} />
    </>
  );
}
