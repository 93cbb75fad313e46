import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useIsWide } from "../theme/layout";

const ButtonGrowthContext = createContext(false);

/** Buttons side by side, the main one last. They fill a phone's width and wrap when too long. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <ButtonGrowthContext value={!isWide}>
      <View className="w-full flex-row flex-wrap items-center justify-end gap-2">{children}</View>
    </ButtonGrowthContext>
  );
}

export function useShouldButtonGrow(): boolean {
  return useContext(ButtonGrowthContext);
}
