import { MEMBER_ACCESS } from "../api/access";
import { defineRoute } from "../api/route";
import type { Topic } from "../api/topics";

export const HEARTBEAT_INTERVAL_MS = 25_000;

/** The JSON data of a server-sent event. It names stale topics and carries no records. */
export interface ChangeEvent {
  readonly topics: readonly Topic[];
}

export const IMPORT_PROGRESS_EVENT = "import-progress";

/** The JSON data of an `import-progress` event. The counted rows are not committed yet. */
export interface ImportProgress {
  /** The Idempotency-Key of the import request. */
  readonly idempotencyKey: string;
  readonly writtenRowCount: number;
  readonly totalRowCount: number;
}

export const eventRoutes = {
  streamEvents: defineRoute({
    method: "GET",
    path: "/events",
    summary: "Stream the topics that change. The first event names every topic the caller may read",
    access: MEMBER_ACCESS,
    topics: [],
    responseContentType: "text/event-stream",
  }),
};

export function encodeChangeEvent(event: ChangeEvent): string {
  return `data: ${JSON.stringify(event)}\n\n`;
}

export function encodeImportProgressEvent(progress: ImportProgress): string {
  return `event: ${IMPORT_PROGRESS_EVENT}\ndata: ${JSON.stringify(progress)}\n\n`;
}
