import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsWide } from "../theme/layout";

interface ColumnsProps {
  readonly start: ReactNode;
  readonly end: ReactNode;
}

/** Two groups of a page's sections: side by side when wide, and otherwise stacked. */
export function Columns({ start, end }: ColumnsProps): ReactElement {
  const isSideBySide = useIsWide() && Boolean(start) && Boolean(end);
  const columnClasses = isSideBySide ? "flex-1 gap-6" : "gap-6";

  return (
    <View className={isSideBySide ? "flex-row gap-6" : "gap-6"}>
      {start ? <View className={columnClasses}>{start}</View> : null}
      {end ? <View className={columnClasses}>{end}</View> : null}
    </View>
  );
}
