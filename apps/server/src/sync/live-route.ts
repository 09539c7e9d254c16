import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  LiveHello,
  SECOND_MS,
  type,
  type LiveMessage,
  type Versions,
} from '@focus/domain';
import type { WebSocket } from 'ws';

import { requireSignedIn, type Caller } from '../accounts/authenticate.ts';
import type { App } from '../http/create-http-app.ts';
import { notSignedIn, Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { readableVersions } from './access.ts';
import type { ServerEvent } from './event-bus.ts';
import { createLiveSockets } from './live-sockets.ts';
import type { ReadPage } from './pages.ts';

const HELLO_TIMEOUT_MS = 10 * SECOND_MS;
const CLOSE_SERVER_FAULT = 1011;

const HelloText = type('string.json.parse').to(LiveHello);

export function liveRoute(app: App, services: Services, readPage: ReadPage): void {
  const sockets = createLiveSockets();

  app.get('/api/sync/live', { websocket: true }, (socket) => {
    const helloTimeout = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    socket.on('close', () => clearTimeout(helloTimeout));

    socket.once('message', (data: Buffer) => {
      clearTimeout(helloTimeout);
      closeOnFailure(socket, welcome(socket, data.toString()));
    });
  });

  services.events.subscribe((event) => {
    if (!sockets.isEmpty()) relay(event).catch(services.reportError);
  });

  async function welcome(socket: WebSocket, text: string) {
    const hello = HelloText(text);
    if (hello instanceof type.errors) throw notSignedIn();

    const caller = await services.tokens.readAccessToken(hello.accessToken);
    await requireSignedIn(services, caller);
    if (socket.readyState !== socket.OPEN) return;

    // Added first, so that no commit falls between the versions and the first page.
    sockets.add(socket, caller);
    keepBeating(socket, caller);
    await sendHeartbeat(socket, caller);
  }

  function keepBeating(socket: WebSocket, caller: Caller) {
    let hasAnswered = true;
    socket.on('pong', () => (hasAnswered = true));

    const heartbeat = setInterval(() => {
      if (!hasAnswered) return socket.terminate();
      hasAnswered = false;
      socket.ping();
      closeOnFailure(socket, sendHeartbeat(socket, caller));
    }, HEARTBEAT_MS);
    socket.on('close', () => clearInterval(heartbeat));
  }

  async function sendHeartbeat(socket: WebSocket, caller: Caller) {
    const { epoch } = await requireSignedIn(services, caller);
    const versions = await readableVersions(services.pool, caller.userId);
    socket.send(JSON.stringify({ type: 'heartbeat', epoch, versions } satisfies LiveMessage));
  }

  function closeOnFailure(socket: WebSocket, work: Promise<void>) {
    work.catch((error: unknown) => {
      if (error instanceof Refusal) return socket.close(CLOSE_UNAUTHORIZED);
      if (socket.readyState === socket.OPEN) services.reportError(error);
      socket.close(CLOSE_SERVER_FAULT);
    });
  }

  async function relay(event: ServerEvent) {
    switch (event.type) {
      case 'committed':
        return sendPages(event.versions);
      case 'accessChanged':
        return sockets.send(event.userId, { type: 'accessChanged' });
      case 'alert':
        return sockets.send(event.userId, event.alert);
      case 'signedOut':
        return sockets.signOut(event);
    }
  }

  /** In name order, as a pull has them, so that a session arrives before its settled run. */
  async function sendPages(versions: Versions) {
    for (const [scope, version] of Object.entries(versions).sort()) {
      const page = await readPage(scope, version - 1);
      if (!page) continue;

      const text = `{"type":"page","page":${page.json}}`;
      for (const userId of page.readerIds) sockets.sendText(userId, text);
    }
  }
}
