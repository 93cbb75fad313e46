import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../../components/icon";

const getIndicatorClasses = tva({
  base: "size-6 items-center justify-center border-2 border-control",
  variants: {
    kind: { radio: "rounded-full", checkbox: "rounded-md" },
    isSelected: { true: "border-accent bg-accent" },
  },
});

export interface ChoiceIndicatorProps {
  readonly kind: "radio" | "checkbox";
  readonly isSelected: boolean;
}

export function ChoiceIndicator({ kind, isSelected }: ChoiceIndicatorProps): ReactElement {
  return (
    <View className={getIndicatorClasses({ kind, isSelected })}>
      {isSelected && kind === "radio" && <View className="size-2.5 rounded-full bg-on-fill" />}
      {isSelected && kind === "checkbox" && <Icon name="check" size={16} tone="onFill" />}
    </View>
  );
}
