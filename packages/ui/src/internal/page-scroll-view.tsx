import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useFooterHeight } from "./page-frame";

/** The space kept under the caret, so that a field's error stays visible above the keyboard. */
const CARET_MARGIN = 56;

/** Scrolls the focused field above the keyboard and the page's footer. */
export function PageScrollView(props: ScrollViewProps): ReactElement {
  const footerHeight = useFooterHeight();
  return <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + CARET_MARGIN} />;
}
