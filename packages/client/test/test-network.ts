import WebSocket from 'ws';

/** One device's real connection to the server, with the faults that a test can give it. */
export function createTestNetwork() {
  const sockets = new Set<WebSocket>();
  const requests: { path: string; body?: string }[] = [];
  const inFlight = new Set();
  let isOffline = false;
  let pathOfLostReply;
  let hold;

  async function send(url: string, init) {
    const path = new URL(url).pathname;
    if (isOffline) throw new TypeError('Network request failed');

    requests.push({ path, body: init.body });
    // A kept connection can time out unnoticed while a test runner is busy loading the next file.
    const response = await fetch(url, {
      ...init,
      headers: { ...init.headers, connection: 'close' },
    });

    if (path === pathOfLostReply || isOffline) {
      pathOfLostReply = undefined;
      throw new TypeError('Network request failed');
    }
    return response;
  }

  return {
    requests,

    async fetch(url: string, init) {
      await hold;
      const request = send(url, init);
      inFlight.add(request);
      return request.finally(() => inFlight.delete(request));
    },

    openSocket(url: string) {
      const socket = new WebSocket(url);
      sockets.add(socket);
      for (const event of ['close', 'error']) socket.on(event, () => sockets.delete(socket));
      if (isOffline) socket.terminate();
      return socket;
    },

    goOffline() {
      isOffline = true;
      for (const socket of sockets) socket.terminate();
    },
    goOnline: () => void (isOffline = false),

    /** The next request to the path reaches the server, but its reply does not come back. */
    loseNextReply: (path: string) => void (pathOfLostReply = path),

    /** Runs `work` while no request is under way. */
    async whileQuiet(work) {
      hold = Promise.allSettled(inFlight).then(work);
      await hold;
    },
  };
}
