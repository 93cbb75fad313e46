import { createContext, useContext } from "react";

/** The kit's own user-facing text, translated by the app. */
export interface UiLabels {
  readonly cancel: string;
  readonly clear: string;
  readonly close: string;
  readonly decrease: string;
  readonly done: string;
  readonly hidePassword: string;
  readonly increase: string;
  readonly loading: string;
  readonly noResults: string;
  readonly search: string;
  readonly showMore: string;
  readonly showPassword: string;
}

export const LabelsContext = createContext<UiLabels | null>(null);

export function useLabels(): UiLabels {
  const labels = useContext(LabelsContext);
  if (labels === null) throw new Error("useLabels requires a UiProvider ancestor.");
  return labels;
}
