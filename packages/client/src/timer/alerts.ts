import { addMs, MINUTE_MS, nameCoTimers, SECOND_MS, type Alert, type Instant } from '@focus/domain';

import type { Device } from '../device.ts';
import { query, type Reader } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import { tryToSync } from '../sync/try-to-sync.ts';
import { readCoTimersOn } from './co-timers.ts';

/** After one alert, more of its kind from the same board belong to the same burst. */
const BURST_MS = { boardChanged: 5 * MINUTE_MS, timerJoined: 10 * SECOND_MS };

export interface WordedAlert extends Alert {
  title: string;
  body: string;
}

/** Passes on the first alert of each burst, in words. Returns the function that stops it. */
export function watchAlerts(
  device: Device,
  listener: { isMuted: (alert: Alert) => boolean; show: (alert: WordedAlert) => Promise<void> },
): () => void {
  const quietUntil = new Map<string, Instant>();

  async function pass(alert: Alert) {
    const burst = `${alert.type}:${alert.boardId}`;
    if (listener.isMuted(alert) || device.now() < (quietUntil.get(burst) ?? '')) return;
    quietUntil.set(burst, addMs(device.now(), BURST_MS[alert.type]));

    // An alert can overtake the rows that it is about.
    await tryToSync(device);
    const words = await device.read(alertWords(alert));
    if (words) await listener.show({ ...alert, ...words });
  }

  return device.sync.onAlert((alert) => void pass(alert).catch(device.adapters.reportError));
}

const alertWords = (alert: Alert) =>
  query({
    key: ['alertWords', alert],
    watch: {},
    read: (reader) => (alert.type === 'timerJoined' ? wordJoin : wordChange)(reader, alert),
  });

async function wordChange({ db }: Reader, { boardId, cardId }: Alert) {
  const board = await findRow(db, 'boards', boardId);
  const card = cardId ? await findRow(db, 'cards', cardId) : null;
  const what = card ? `“${card.title}”` : 'this board';
  return board && { title: board.name, body: `A teammate changed ${what}.` };
}

async function wordJoin(reader: Reader, { cardId }: Alert) {
  const card = cardId ? await findRow(reader.db, 'cards', cardId) : null;
  const newest = card && (await readCoTimersOn(reader, card.id)).at(-1);
  return newest ? { title: `${nameCoTimers([newest])} joined your timer`, body: card.title } : null;
}
