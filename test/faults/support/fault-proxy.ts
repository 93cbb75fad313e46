import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A TCP proxy on the loopback interface. `target` holds the options of `net.connect`. */
export async function startFaultProxy(target) {
  const clientSockets = new Set();
  const targetSockets = new Set();
  let mode = "forward";
  let interceptor = null;
  let refusedCount = 0;

  const proxyServer = createServer({ noDelay: true }, (clientSocket) => {
    trackSocket(clientSockets, clientSocket);
    if (mode === "forward") forwardConnection(clientSocket);
    if (mode === "refuse") {
      refusedCount += 1;
      clientSocket.resetAndDestroy();
    }
  });
  await once(proxyServer.listen(0, "127.0.0.1"), "listening");

  function forwardConnection(clientSocket) {
    const targetSocket = connect({ ...target, noDelay: true });
    trackSocket(targetSockets, targetSocket);
    clientSocket.on("data", (chunk) => targetSocket.write(chunk));
    clientSocket.on("close", () => targetSocket.destroy());
    targetSocket.on("end", () => clientSocket.end());
    targetSocket.on("data", (chunk) => {
      if (interceptor && chunk.includes(interceptor.text)) {
        targetSocket.pause();
        interceptor.resolve();
        interceptor = null;
      } else {
        clientSocket.write(chunk);
      }
    });
  }

  function destroyConnections() {
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    port: proxyServer.address().port,
    destroyConnections,
    getRefusedCount: () => refusedCount,
    /** Withholds the next reply that contains `text`, and resolves once it has done so. */
    withholdReply: (text) => new Promise((resolve) => (interceptor = { text, resolve })),
    refuseConnections() {
      mode = "refuse";
      destroyConnections();
    },
    /** Like a host that lost power: open and new connections get neither data nor an error. */
    dropTraffic() {
      mode = "drop";
      for (const socket of targetSockets) socket.destroy();
    },
    /** Applies to new connections only. */
    resumeForwarding() {
      mode = "forward";
    },
    async stop() {
      destroyConnections();
      await once(proxyServer.close(), "close");
    },
  };
}

function trackSocket(sockets, socket) {
  sockets.add(socket);
  socket.on("close", () => sockets.delete(socket));
  // Resets are the faults under test.
  socket.on("error", () => {});
}
