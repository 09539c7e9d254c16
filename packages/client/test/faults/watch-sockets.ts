import WebSocket from 'ws';

/** Hand `open` to a device as its `openSocket`, to get at its sockets and what they bring. */
export function watchSockets() {
  const opened: WebSocket[] = [];
  const messages: string[] = [];

  function open(url: string) {
    const socket = new WebSocket(url);
    opened.push(socket);
    socket.on('message', (data) => messages.push(String(data)));
    // As on a phone, a failure shows only as the close that follows it.
    socket.on('error', () => socket.terminate());
    return socket;
  }
  return { open, opened, messages };
}
