import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** Lays StatTiles out two to a row on phones, and in one row on wide screens. */
export function StatGrid({ children }: { readonly children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
