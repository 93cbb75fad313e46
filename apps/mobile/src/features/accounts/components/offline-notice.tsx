import { Banner } from "@ridgeboard/ui/components/banner";
import type { ReactElement } from "react";

import { useIsOnline } from "../../../api/use-is-online";

/** Explains the unavailable buttons of a page outside the tabs, which has no offline banner. */
export function OfflineNotice({ message }: { readonly message: string }): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner tone="warning" icon="wifi-off" message={message} />;
}
