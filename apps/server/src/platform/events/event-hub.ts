import { PassThrough, type Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import type { Topic } from "@ridgeboard/domain/api/topics";
import {
  encodeChangeEvent,
  encodeImportProgressEvent,
  HEARTBEAT_INTERVAL_MS,
} from "@ridgeboard/domain/notifications/event-routes";
import type { Logger } from "pino";

import type { Database } from "../database/create-database";
import type { Change, ChangeBus, ImportProgressMessage } from "./change-bus";
import { getReadableTopics, getVisibleTopics } from "./change-visibility";
import { readCurrentRoles, readJobsById } from "./event-queries";
import { type Listener, ListenerRegistry } from "./listener-registry";

const HEARTBEAT_COMMENT = ": heartbeat\n\n";
const STREAM_BUFFER_BYTES = 8192;

/**
 * Sends committed changes to this process's event streams, with at most two queries per batch of
 * changes. A stream that may have missed a change is ended: its client reconnects and catches up.
 */
export class EventHub {
  private readonly registry = new ListenerRegistry();
  private readonly pendingChanges: Change[] = [];
  private readonly heartbeatTimer: NodeJS.Timeout;
  private taskQueue = Promise.resolve();
  private isClosed = false;

  constructor(
    changeBus: ChangeBus,
    private readonly database: Database,
    private readonly logger: Logger,
  ) {
    changeBus.on("change", (change) => this.enqueueChange(change));
    changeBus.on("importProgress", (message) => this.sendImportProgress(message));
    changeBus.on("connect", () => this.endAllStreams());
    this.heartbeatTimer = setInterval(
      () => this.enqueueTask(() => this.sendHeartbeats()),
      HEARTBEAT_INTERVAL_MS,
    ).unref();
  }

  /** The first event names every readable topic, which covers any change made before it. */
  openStream({ userId, sessionId, companyId, role }: Omit<Listener, "stream">): Readable {
    const stream = new PassThrough({ highWaterMark: STREAM_BUFFER_BYTES });
    const listener = { userId, sessionId, companyId, role, stream };
    this.registry.addListener(listener);
    stream.once("close", () => this.registry.removeListener(listener));
    writeToStream(listener, encodeChangeEvent({ topics: getReadableTopics(role) }));
    if (this.isClosed) stream.end();
    return stream;
  }

  countSessionStreams({ userId, sessionId }: Pick<Listener, "userId" | "sessionId">): number {
    return this.registry.getSessionListeners(userId, sessionId).length;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    this.endAllStreams();
    await this.taskQueue;
  }

  private sendImportProgress({ userId, sessionId, progress }: ImportProgressMessage): void {
    for (const listener of this.registry.getSessionListeners(userId, sessionId)) {
      writeToStream(listener, encodeImportProgressEvent(progress));
    }
  }

  private enqueueChange(change: Change): void {
    if (this.registry.getRecipients(change).length === 0) return;
    this.pendingChanges.push(change);
    if (this.pendingChanges.length === 1) this.enqueueTask(() => this.sendPendingChanges());
  }

  /** Tasks run one at a time, so an older read of a role cannot overwrite a newer one. */
  private enqueueTask(task: () => Promise<void>): void {
    this.taskQueue = this.taskQueue.then(task).catch((err) => {
      this.logger.warn({ err }, "Cannot check the access of event listeners; ending their streams");
      this.endAllStreams();
    });
  }

  private async sendPendingChanges(): Promise<void> {
    // Collects the remaining changes of the same NOTIFY batch.
    await setImmediate();
    const changes = this.pendingChanges.splice(0);
    const outdatedListeners = changes
      .filter((change) => change.topics.includes("account"))
      .flatMap((change) => this.registry.getRecipients(change));
    await this.reauthorizeListeners([...new Set(outdatedListeners)]);
    const jobIds = changes.flatMap((change) => change.jobId ?? []);
    const jobsById = await readJobsById(this.database, jobIds);

    const topicsByListener = new Map<Listener, Set<Topic>>();
    for (const change of changes) {
      for (const listener of this.registry.getRecipients(change)) {
        const topics = topicsByListener.get(listener) ?? new Set();
        for (const topic of getVisibleTopics(listener, change, jobsById)) topics.add(topic);
        if (topics.size > 0) topicsByListener.set(listener, topics);
      }
    }
    for (const [listener, topics] of topicsByListener) {
      writeToStream(listener, encodeChangeEvent({ topics: [...topics] }));
    }
  }

  /** Also ends the streams of sessions that ended without a published change, as by expiry. */
  private async sendHeartbeats(): Promise<void> {
    const listeners = this.registry.getAllListeners();
    await this.reauthorizeListeners(listeners);
    for (const listener of listeners) writeToStream(listener, HEARTBEAT_COMMENT);
  }

  private async reauthorizeListeners(listeners: readonly Listener[]): Promise<void> {
    const roles = await readCurrentRoles(this.database, listeners);
    for (const [index, listener] of listeners.entries()) {
      const role = roles[index];
      if (role) listener.role = role;
      else this.endStream(listener);
    }
  }

  private endAllStreams(): void {
    for (const listener of this.registry.getAllListeners()) this.endStream(listener);
  }

  private endStream(listener: Listener): void {
    this.registry.removeListener(listener);
    listener.stream.end();
  }
}

/** Disconnects a client that has stopped reading, so that its buffer stays bounded. */
function writeToStream({ stream }: Listener, text: string): void {
  if (stream.writable && !stream.write(text)) stream.destroy();
}
