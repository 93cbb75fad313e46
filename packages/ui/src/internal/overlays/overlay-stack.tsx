import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";

export type OverlayKind = "dialog" | "sheet";

/** The kind of the nearest overlay around a component, or null on a page. */
export const OverlayKindContext = createContext<OverlayKind | null>(null);

const TopOverlayIdContext = createContext<string | undefined>(undefined);
const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

/** Tracks the open overlays in the order in which they opened. */
export function OverlayStackProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <TopOverlayIdContext value={overlayIds.at(-1)}>{children}</TopOverlayIdContext>
    </SetOverlayIdsContext>
  );
}

export function useHasOpenOverlay(): boolean {
  return useContext(TopOverlayIdContext) !== undefined;
}

/** Keeps the calling overlay on the stack while it is mounted. */
export function useOverlayStackEntry(): { readonly isTopmost: boolean } {
  const overlayId = useId();
  const setOverlayIds = useContext(SetOverlayIdsContext);

  useLayoutEffect(() => {
    setOverlayIds?.((ids) => [...ids, overlayId]);
    return () => setOverlayIds?.((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return { isTopmost: useContext(TopOverlayIdContext) === overlayId };
}
