import {
  type CodeMatches,
  scannedCodeField,
  scanningRoutes,
} from "@ridgeboard/domain/scanning/scanning-routes";
import { useEffect, useEffectEvent, useState } from "react";

import { playErrorHaptic, playSuccessHaptic } from "../../device/haptics";
import { useServices } from "../../state/services-context";
import {
  isSuccessfulScan,
  listMatches,
  type MatchStatus,
  type ScanMatch,
  type ScanResult,
} from "./scan-result";

interface ScanOptions {
  /** Ignores matching equipment when a material matches too. */
  readonly prefersMaterials?: boolean;
  readonly onMatch: (match: ScanMatch) => MatchStatus;
}

export interface ScanController {
  /** One per code, newest first, so that a later scan does not hide a failed one. */
  readonly results: readonly ScanResult[];
  readonly isLookingUp: boolean;
  /** The unknown code for which the user is choosing a material. */
  readonly codeToLink: string | null;
  readonly setCodeToLink: (code: string | null) => void;
  readonly submitCode: (code: string) => void;
  readonly selectMatch: (code: string, match: ScanMatch) => void;
}

export function useScanController({
  prefersMaterials = false,
  onMatch,
}: ScanOptions): ScanController {
  const { api } = useServices();
  // Lookups run one at a time, so that `onMatch` sees the effect of every earlier scan.
  const [queue, setQueue] = useState<readonly { readonly code: string }[]>([]);
  const [results, setResults] = useState<readonly ScanResult[]>([]);
  const [codeToLink, setCodeToLink] = useState<string | null>(null);
  const activeLookup = queue[0];

  function recordResult(result: ScanResult): void {
    setResults((previous) => [result, ...previous.filter(({ code }) => code !== result.code)]);
    if (isSuccessfulScan(result)) playSuccessHaptic();
    else playErrorHaptic();
  }

  function selectMatch(code: string, match: ScanMatch): void {
    const status = onMatch(match);
    if (status === "opened") setQueue([]);
    recordResult({ code, kind: "matched", name: match.name, status });
  }

  function submitCode(text: string): void {
    const { data: code } = scannedCodeField.safeParse(text);
    if (code === undefined) recordResult({ code: text, kind: "unreadable" });
    else setQueue((previous) => [...previous, { code }]);
  }

  const finishLookup = useEffectEvent((code: string, response: CodeMatches | Error) => {
    setQueue((previous) => previous.slice(1));
    if (response instanceof Error) return recordResult({ code, kind: "failed", error: response });
    const matches = listMatches(response, prefersMaterials);
    if (matches.length > 1) recordResult({ code, kind: "ambiguous", matches });
    else if (matches[0]) selectMatch(code, matches[0]);
    else recordResult({ code, kind: "unknown" });
  });

  useEffect(() => {
    if (activeLookup === undefined) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    void api
      .send(scanningRoutes.lookUpCode, { query: activeLookup }, { signal })
      .catch((error: Error) => error)
      .then((response) => {
        if (!signal.aborted) finishLookup(activeLookup.code, response);
      });
    return () => abortController.abort();
  }, [api, activeLookup]);

  return {
    results,
    isLookingUp: activeLookup !== undefined,
    codeToLink,
    setCodeToLink,
    submitCode,
    selectMatch,
  };
}
