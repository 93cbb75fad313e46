import type { PushPermission } from "@ridgeboard/domain/notifications/notification-routes";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { usePushGateway } from "../../device/push-gateway";

interface PushPermissionState {
  /** null until the system has answered. */
  readonly permission: PushPermission | null;
  readonly requestPermission: () => void;
}

/** Registers for push on mount and on each return to the app, as from the system's settings. */
export function usePushPermission(): PushPermissionState {
  const pushGateway = usePushGateway();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    void pushGateway.register().then(setPermission);
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void pushGateway.register().then(setPermission);
    });
    return () => subscription.remove();
  }, [pushGateway]);

  return {
    permission,
    requestPermission: () => void pushGateway.register({ mayPrompt: true }).then(setPermission),
  };
}
