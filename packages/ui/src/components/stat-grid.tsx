import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { View } from "react-native";

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u2066-\u2069]/g;

const FigureLengthContext = createContext(0);

interface StatGridProps {
  /** The longest formatted figure in the grid. Every tile uses the text size that fits it. */
  readonly longestValue?: string;
  readonly children: ReactNode;
}

/** Lays StatTiles out two to a row on phones, and in one row on wide screens. */
export function StatGrid({ longestValue = "", children }: StatGridProps): ReactElement {
  return (
    <FigureLengthContext value={longestValue.replace(DIRECTION_MARKS, "").length}>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </FigureLengthContext>
  );
}

export function useFigureLength(): number {
  return useContext(FigureLengthContext);
}
