import { once } from 'node:events';

import WebSocket from 'ws';

/** A live socket that the server has welcomed. It keeps the text of every message. */
export async function aSocket(server, { accessToken }) {
  const socket = new WebSocket(`${server.url}/api/sync/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(String(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);

  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await Promise.race([once(socket, 'message'), closeCode]);

  return {
    messages,
    closeCode,
    /** Resolves once all that the server has sent so far has arrived. */
    async catchUp() {
      socket.ping();
      await Promise.race([new Promise((resolve) => socket.once('pong', resolve)), closeCode]);
      socket.removeAllListeners('pong');
    },
  };
}
