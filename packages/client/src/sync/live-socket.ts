import { HEARTBEAT_MS, type LiveMessage } from '@focus/domain';

import type { DeviceAdapters } from '../adapters.ts';

/** A phone that changes network gets no close event. The missing heartbeats are the only sign. */
const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;

/** Returns the function that closes the socket, after which neither callback is called. */
export function openLiveSocket(parts: {
  adapters: DeviceAdapters;
  accessToken: string;
  onMessage: (message: LiveMessage) => void;
  onLost: () => void;
}): () => void {
  const { adapters, accessToken, onMessage, onLost } = parts;
  const socket = adapters.openSocket(`${adapters.apiUrl.replace(/^http/, 'ws')}/api/sync/live`);
  let silence = setTimeout(lose, SILENCE_LIMIT_MS);

  function close() {
    clearTimeout(silence);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function lose() {
    close();
    onLost();
  }

  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onclose = lose;
  socket.onmessage = ({ data }: { data: string }) => {
    clearTimeout(silence);
    silence = setTimeout(lose, SILENCE_LIMIT_MS);
    onMessage(JSON.parse(data) as LiveMessage);
  };

  return close;
}
