import { useStore } from "zustand";

import { useSessionState } from "./use-session";

interface Draft<Value> {
  readonly draft: Value | undefined;
  readonly saveDraft: (value: Value) => void;
  readonly clearDraft: () => void;
}

/**
 * Unsent input that survives a restart and is available on the first render. `Value` must be
 * JSON-serializable. A sign-out or a company switch wipes it.
 */
export function useDraft<Value>(name: string): Draft<Value> {
  const drafts = useSessionState((state) => state.scope.drafts);
  const draft = useStore(drafts, (state) => state[name] as Value | undefined);
  return {
    draft,
    saveDraft: (value) => drafts.setState({ [name]: value }),
    clearDraft: () => drafts.setState({ [name]: undefined }),
  };
}
