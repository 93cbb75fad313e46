import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";

import { useServices } from "../../../state/services-context";
import { useSessionState } from "../../../state/use-session";
import { UploadQueue } from "./upload-queue";

const UploadQueueContext = createContext<UploadQueue | null>(null);

/** Sits above the screens, so that uploads continue while the user navigates. */
export function UploadQueueProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const services = useServices();
  const [queue] = useState(() => new UploadQueue(services));
  const userId = useSessionState((state) => state.profile?.user.id ?? null);

  useEffect(() => {
    queue.switchUser(userId).catch((error) => console.warn("Failed to restore uploads", error));
  }, [queue, userId]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  const queue = use(UploadQueueContext);
  if (queue === null) throw new Error("useUploadQueue requires an UploadQueueProvider");
  return queue;
}
