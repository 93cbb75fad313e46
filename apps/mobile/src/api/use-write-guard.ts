import { useToast } from "@ridgeboard/ui/components/toast";
import { useTranslation } from "react-i18next";

import { useServices } from "../state/services-context";
import { useIsOnline } from "./use-is-online";

interface WriteControlProps {
  readonly isUnavailable: boolean;
  readonly onPress: () => void;
}

interface WriteGuard {
  /** Returns false, after showing a toast, when the app is offline. */
  readonly checkOnline: () => boolean;
  /** Props for any control that starts a write. Offline it looks disabled and shows the toast. */
  readonly getWriteProps: (onPress: () => void) => WriteControlProps;
}

export function useWriteGuard(): WriteGuard {
  const { t } = useTranslation();
  const { connection } = useServices();
  const toast = useToast();
  const isOnline = useIsOnline();

  function checkOnline(): boolean {
    if (connection.store.getState().isOnline) return true;
    toast.show({ tone: "warning", icon: "wifi-off", message: t("common.offline.writeBlocked") });
    return false;
  }

  return {
    checkOnline,
    getWriteProps: (onPress) => ({
      isUnavailable: !isOnline,
      onPress: () => {
        if (checkOnline()) onPress();
      },
    }),
  };
}
