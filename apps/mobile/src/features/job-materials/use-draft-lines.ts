import { useFieldArray, useWatch } from "react-hook-form";

import type { ApiForm } from "../../forms/use-api-form";
import type { DraftLine, DraftValues } from "./draft-lines";
import { findLine } from "./job-lines";

/** The editable list of a load or a plan. */
export interface DraftLines extends DraftValues {
  readonly form: ApiForm<DraftValues>;
  /** Changes only when lines are added or removed. `id` is the line's React key. */
  readonly fields: readonly (DraftLine & { readonly id: string })[];
  /** Skips the lines that are already listed. */
  readonly addLines: (lines: readonly DraftLine[]) => void;
  readonly removeLine: (index: number) => void;
  readonly replaceLines: (lines: DraftLine[]) => void;
}

export function useDraftLines(form: ApiForm<DraftValues>): DraftLines {
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: "lines" });
  const lines = useWatch({ control, name: "lines" });
  const snapshot = useWatch({ control, name: "snapshot" });

  function addLines(newLines: readonly DraftLine[]): void {
    const listedLines = form.getValues("lines");
    const unlistedLines = newLines.filter((line) => !findLine(listedLines, line));
    append(unlistedLines, { shouldFocus: false });
  }

  function replaceLines(newLines: DraftLine[]): void {
    replace(newLines);
    // Drops the server errors of the replaced lines.
    void form.trigger();
  }

  return { form, fields, lines, snapshot, addLines, removeLine: remove, replaceLines };
}
