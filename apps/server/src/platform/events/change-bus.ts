import { EventEmitter } from "node:events";

import type { Topic } from "@ridgeboard/domain/api/topics";
import type { ImportProgress } from "@ridgeboard/domain/notifications/event-routes";
import { sql } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

import type { Database } from "../database/create-database";

const CHANNEL = "ridgeboard_changes";
const FLUSH_INTERVAL_MS = 50;
const RECONNECT_DELAY_MS = 1000;

/** A hint that cached data is stale. It carries no record data. */
export interface Change {
  readonly topics: readonly Topic[];
  /** Absent for a change to an account, which then names its `userId`. */
  readonly companyId?: string;
  /** Limits the change to one user. */
  readonly userId?: string;
  /** Limits the "jobs" and "notifications" topics to the users who may see this job. */
  readonly jobId?: string;
}

/** For the session that sent the import, whose event stream may be on another server. */
export interface ImportProgressMessage {
  readonly userId: string;
  readonly sessionId: string;
  readonly progress: ImportProgress;
}

type BusMessage = Change | ImportProgressMessage;

interface ChangeBusEvents {
  change: [Change];
  importProgress: [ImportProgressMessage];
  /** Changes published before this event may have been missed. */
  connect: [];
}

/**
 * Delivers committed changes to every server process. NOTIFY inside a write's transaction would
 * serialize all commits on one lock, so changes are sent after the commit, in batches.
 */
export class ChangeBus extends EventEmitter<ChangeBusEvents> {
  private readonly pendingPayloads = new Set<string>();
  private listenClient?: pg.Client;
  private flushTimer?: NodeJS.Timeout;
  private reconnectTimer?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly listenConfig: pg.ClientConfig,
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    super();
  }

  async connect(): Promise<void> {
    const client = new pg.Client(this.listenConfig);
    this.listenClient = client;
    client.on("error", (err) => this.logger.warn({ err }, "The LISTEN connection was lost"));
    client.on("notification", ({ payload = "" }) => this.emitMessage(JSON.parse(payload)));
    client.once("end", () => {
      if (this.isClosed) return;
      this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.emit("connect");
    } catch (err) {
      this.logger.warn({ err }, "Cannot open the LISTEN connection");
      await client.end();
    }
  }

  publish(message: BusMessage): void {
    this.pendingPayloads.add(JSON.stringify(message));
    this.flushTimer ??= setTimeout(() => void this.flush(), FLUSH_INTERVAL_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.flush();
    await this.listenClient?.end();
  }

  private emitMessage(message: BusMessage): void {
    if ("progress" in message) this.emit("importProgress", message);
    else this.emit("change", message);
  }

  private async flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const payloads = [...this.pendingPayloads];
    this.pendingPayloads.clear();
    if (payloads.length === 0) return;
    await sql`select count(pg_notify(${CHANNEL}, payload)) from unnest(${payloads}::text[]) payload`
      .execute(this.database)
      .catch((err) => this.logger.warn({ err }, `Cannot publish ${payloads.length} changes`));
  }
}
