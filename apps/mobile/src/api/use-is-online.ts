import { useStore } from "zustand";

import { useServices } from "../state/services-context";

/** True while the server answers. */
export function useIsOnline(): boolean {
  return useStore(useServices().connection.store, (state) => state.isOnline);
}
