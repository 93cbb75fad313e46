import { type Styles, View } from "@react-pdf/renderer";
import type { TextDirection } from "@ridgeboard/locales/text-direction";
import { createContext, type ReactElement, type ReactNode, use } from "react";

export type Style = Styles[string];

export const DirectionContext = createContext<TextDirection>("ltr");

interface RowProps {
  readonly style?: Style;
  /** Repeats the row on every page that its parent reaches. */
  readonly isRepeated?: boolean;
  readonly children: ReactNode;
}

/** Lays out its children in the document's reading direction, on one page. */
export function Row({ style = {}, isRepeated = false, children }: RowProps): ReactElement {
  const flexDirection = use(DirectionContext) === "rtl" ? "row-reverse" : "row";
  return (
    <View style={[{ flexDirection }, style]} wrap={false} fixed={isRepeated}>
      {children}
    </View>
  );
}
