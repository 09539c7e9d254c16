import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 100;

/**
 * Node ends only the connections that are between requests at the moment of closing. One that is
 * busy then, or that a client opened ahead of need, would hold the closing up for a minute.
 */
export function closeConnectionsOnceIdle(app: FastifyInstance): void {
  const connections = new Set<Socket>();
  app.server.on('connection', (socket) => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });

  function sweep() {
    app.server.closeIdleConnections();
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
  }

  app.addHook('preClose', (done) => {
    const sweeping = setInterval(sweep, SWEEP_MS).unref();
    app.server.once('close', () => clearInterval(sweeping));
    done();
  });
}
