import { Socket } from "node:net";

import type pg from "pg";
import type { Logger } from "pino";

import { createPool } from "./create-pool";

const PROBE_INTERVAL_MS = 1000;
/** Counted in intervals, so that one stall of this process's event loop is not a timeout. */
const PROBE_TIMEOUT_INTERVALS = 4;
const ABORT_ERROR_CODE = "ECONNABORTED";

/**
 * Detects a database that neither answers nor refuses, which TCP reports only after many minutes.
 * It then aborts every connection, so that queries fail at once, until a probe is answered again.
 * A query timeout cannot do this, because a large report or a lock wait may rightly take long.
 */
export class DatabaseMonitor {
  private readonly sockets = new Set<Socket>();
  private readonly probePool: pg.Pool;
  private readonly probeTimer: NodeJS.Timeout;
  private isProbePending = false;
  private pendingIntervalCount = 0;
  private isResponsive = true;

  constructor(
    databaseUrl: string,
    private readonly logger: Logger,
  ) {
    this.probePool = createPool(databaseUrl, { max: 1, stream: () => this.createTrackedSocket() });
    this.probeTimer = setInterval(() => this.checkProbe(), PROBE_INTERVAL_MS).unref();
  }

  /** The `stream` option of every pg connection that this monitor may abort. */
  readonly createSocket = (): Socket => {
    const socket = this.createTrackedSocket();
    // pg connects the socket and adds its error listener later in the current tick.
    if (!this.isResponsive) process.nextTick(abortSocket, socket);
    return socket;
  };

  async close(): Promise<void> {
    await this.probePool.end();
    clearInterval(this.probeTimer);
  }

  private createTrackedSocket(): Socket {
    const socket = new Socket();
    this.sockets.add(socket);
    socket.once("close", () => this.sockets.delete(socket));
    return socket;
  }

  private checkProbe(): void {
    if (!this.isProbePending) {
      void this.sendProbe();
      return;
    }
    this.pendingIntervalCount += 1;
    if (this.pendingIntervalCount < PROBE_TIMEOUT_INTERVALS) return;

    if (this.isResponsive) this.logger.error("The database does not answer; aborting connections");
    this.isResponsive = false;
    for (const socket of this.sockets) abortSocket(socket);
  }

  private async sendProbe(): Promise<void> {
    this.isProbePending = true;
    this.pendingIntervalCount = 0;
    try {
      await this.probePool.query("select 1");
      this.isResponsive = true;
    } catch (error) {
      // A refusal is an answer: other connections either work or fail promptly by themselves.
      this.isResponsive = (error as NodeJS.ErrnoException).code !== ABORT_ERROR_CODE;
    }
    this.isProbePending = false;
  }
}

function abortSocket(socket: Socket): void {
  const error = new Error("The database at DATABASE_URL does not answer");
  socket.destroy(Object.assign(error, { code: ABORT_ERROR_CODE }));
}
