import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLabels } from "../internal/labels";
import { Card } from "./card";

const getSkeletonClasses = tva({ base: "h-4 rounded-lg bg-pressed" });

/** A placeholder block, sized by `className`. */
export function Skeleton({ className }: { readonly className?: string }): ReactElement {
  return <View aria-hidden className={getSkeletonClasses({ className })} />;
}

/** Placeholders in the shape of ListRows, announced as loading. */
export function SkeletonList({ rowCount = 5 }: { readonly rowCount?: number }): ReactElement {
  const labels = useLabels();
  return (
    <View accessible role="progressbar" aria-label={labels.loading} className="gap-2">
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index} className="gap-3">
          <Skeleton className={index % 2 === 0 ? "w-3/5" : "w-2/5"} />
          <Skeleton className="h-3 w-4/5" />
        </Card>
      ))}
    </View>
  );
}
