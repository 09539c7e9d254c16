import { CLOSE_UNAUTHORIZED, type LiveMessage } from '@focus/domain';
import type { WebSocket } from 'ws';

import type { Caller } from '../accounts/authenticate.ts';

/** A socket this far behind has stopped reading. It is cut, and pulls when it is back. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** The signed-in sockets of this process. */
export function createLiveSockets() {
  const deviceIdsByUser = new Map<string, Map<WebSocket, string>>();
  const socketsOf = (userId: string) => deviceIdsByUser.get(userId) ?? new Map<WebSocket, string>();

  function sendText(userId: string, text: string) {
    for (const socket of socketsOf(userId).keys()) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(text);
    }
  }

  return {
    add(socket: WebSocket, { userId, deviceId }: Caller) {
      deviceIdsByUser.set(userId, socketsOf(userId).set(socket, deviceId));

      socket.on('close', () => {
        socketsOf(userId).delete(socket);
        if (socketsOf(userId).size === 0) deviceIdsByUser.delete(userId);
      });
    },

    isEmpty: () => deviceIdsByUser.size === 0,
    has: (userId: string) => deviceIdsByUser.has(userId),

    sendText,
    send: (userId: string, message: LiveMessage) => sendText(userId, JSON.stringify(message)),

    signOut({ userId, deviceId }: Caller) {
      for (const [socket, socketDeviceId] of socketsOf(userId)) {
        if (socketDeviceId === deviceId) socket.close(CLOSE_UNAUTHORIZED);
      }
    },
  };
}
