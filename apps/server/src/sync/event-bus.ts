import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';

import { SECOND_MS, type Alert, type Versions } from '@focus/domain';
import pg from 'pg';

import type { Dependencies } from '../dependencies.ts';

const CHANNEL = 'focus_events';
const RECONNECT_MS = SECOND_MS;
/** The events of this long go to the other processes in one statement. */
const GATHER_MS = 10;

/** Events name scopes and people, and never hold rows. */
export type ServerEvent =
  | { type: 'committed'; versions: Versions }
  /** The person gained or lost a scope. */
  | { type: 'accessChanged'; userId: string }
  | { type: 'alert'; userId: string; alert: Alert }
  | { type: 'signedOut'; userId: string; deviceId: string };

interface Notice {
  processId: string;
  event: ServerEvent;
}

export interface EventBus {
  /** Best effort. The heartbeat heals what a lost event would have told. */
  publish(events: ServerEvent[]): void;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}

/** Delivers events in this process at once, and to the others through LISTEN and NOTIFY. */
export async function openEventBus(
  pool: pg.Pool,
  { config, logger }: Dependencies,
): Promise<EventBus> {
  const processId = randomUUID();
  const listeners: ((event: ServerEvent) => void)[] = [];
  const deliver = (event: ServerEvent) => listeners.forEach((listener) => listener(event));
  const warn = (error: unknown) => logger.warn(`Events between processes failed: ${String(error)}`);

  let client: pg.Client;
  let reconnection: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function listen() {
    client = new pg.Client({ connectionString: config.DATABASE_URL, keepAlive: true });
    client.on('error', warn);
    client.on('end', () => {
      if (!isClosed) reconnection = setTimeout(() => void listen().catch(warn), RECONNECT_MS);
    });
    client.on('notification', ({ payload = '' }) => {
      const notice = JSON.parse(payload) as Notice;
      if (notice.processId !== processId) deliver(notice.event);
    });

    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }
  await listen();

  const unsent: ServerEvent[] = [];
  let sending: Promise<void> | undefined;

  async function sendTogether() {
    await wait(GATHER_MS);
    sending = undefined;

    const notices = unsent.splice(0).map((event) => JSON.stringify({ processId, event }));
    await pool.query(`select pg_notify('${CHANNEL}', notice) from unnest($1::text[]) as notice`, [
      notices,
    ]);
  }

  return {
    publish(events) {
      if (events.length === 0) return;

      events.forEach(deliver);
      unsent.push(...events.flatMap(splitByScope));
      sending ??= sendTogether().catch(warn);
    },

    subscribe: (listener) => void listeners.push(listener),

    async close() {
      isClosed = true;
      clearTimeout(reconnection);
      await sending;
      await client.end();
    },
  };
}

/** A notification holds under 8,000 bytes, and a transaction can touch any number of scopes. */
function splitByScope(event: ServerEvent): ServerEvent[] {
  if (event.type !== 'committed') return [event];
  return Object.entries(event.versions)
    .sort()
    .map(([scope, version]) => ({ type: 'committed', versions: { [scope]: version } }));
}
