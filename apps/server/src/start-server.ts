import type { Server } from "node:http";
import type { Socket } from "node:net";

import { SERVER_MODULES } from "./modules";
import { migrateDatabase } from "./platform/database/migrate-database";
import { createApp } from "./platform/http/create-app";
import { closeServices, createServices, type Services } from "./platform/services";
import type { Settings } from "./platform/settings";
import { StartupError } from "./platform/startup-error";
import { startTaskRunner } from "./platform/tasks/task-runner";

const IDLE_SWEEP_INTERVAL_MS = 100;

export interface RunningServer {
  readonly url: string;
  readonly services: Services;
  /** Finishes the requests and tasks in flight, then closes every connection. */
  readonly stop: () => Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  await migrateDatabase(settings.DATABASE_URL);
  const services = await createServices(settings);
  const taskRunner = await startTaskRunner(
    services,
    SERVER_MODULES.flatMap((module) => module.tasks ?? []),
  );
  const app = await createApp(
    services,
    SERVER_MODULES.flatMap((module) => module.endpoints),
  );
  const closeIdleConnections = trackIdleConnections(app.server);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error) => {
    throw new StartupError(`Cannot listen on HOST ${settings.HOST}, PORT ${settings.PORT}`, error);
  });

  async function stop(): Promise<void> {
    // Node closes idle connections only once, so a response that ends later would keep its own open.
    const idleSweep = setInterval(closeIdleConnections, IDLE_SWEEP_INTERVAL_MS);
    // An event stream is a request in flight that never finishes by itself.
    await services.eventHub.close();
    await app.close();
    clearInterval(idleSweep);
    await taskRunner.stop();
    await closeServices(services);
  }

  return { url, services, stop };
}

/** Node does not count a connection as idle before its first request, and clients open spare ones. */
function trackIdleConnections(server: Server): () => void {
  const sockets = new Set<Socket>();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
  });
  return function closeIdleConnections() {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  };
}
