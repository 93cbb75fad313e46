import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ChoiceIndicator, type ChoiceIndicatorProps } from "../internal/fields/choice-indicator";
import { RowLabel } from "../internal/row-label";
import { Pressable, type PressStateProps } from "./pressable";

const getChoiceRowClasses = tva({
  base: "min-h-14 flex-row items-center gap-3 rounded-xl border px-4 py-2",
  variants: {
    isSelected: {
      true: "border-accent-text bg-accent-tint",
      false: "border-border bg-card web:hover:border-control",
    },
  },
});

interface ChoiceRowProps extends ChoiceIndicatorProps, PressStateProps {
  readonly label: string;
  readonly description?: string;
  /** An Avatar or IconTile. */
  readonly leading?: ReactNode;
  readonly onPress: () => void;
}

/** A bordered, selectable row with a radio button or a checkbox. */
export function ChoiceRow({
  kind,
  isSelected,
  label,
  description,
  leading,
  ...props
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={kind}
      aria-checked={isSelected}
      className={getChoiceRowClasses({ isSelected })}
    >
      {leading}
      <View className="flex-1">
        <RowLabel label={label} description={description} />
      </View>
      <ChoiceIndicator kind={kind} isSelected={isSelected} />
    </Pressable>
  );
}
