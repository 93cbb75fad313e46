import { tva } from "@gluestack-ui/utils/nativewind-utils";
import type { ReactElement } from "react";

import { OptionalPressable, type OptionalPressableProps } from "../internal/optional-pressable";

const getCardClasses = tva({
  base: "gap-2 rounded-2xl border border-border bg-card p-4",
  variants: { isPressable: { true: "web:hover:border-control" } },
});

/**
 * A bordered surface with padding 16 and its children 8 apart. With `onPress` the whole card is a
 * button and must contain no other control.
 */
export function Card({ className, ...props }: OptionalPressableProps): ReactElement {
  const isPressable = props.onPress !== undefined;
  return <OptionalPressable {...props} className={getCardClasses({ isPressable, className })} />;
}
