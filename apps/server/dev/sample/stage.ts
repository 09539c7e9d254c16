import { randomUUID } from 'node:crypto';

import { openDevice, requestSignInCode, signInWithCode, signOut, type Device } from '@focus/client';
import { addDays, CODE_LENGTH, dayOf, instantAt, toInstant, type Clock } from '@focus/domain';

import { findAccount } from '../../src/accounts/create-account.ts';
import { buildApp } from '../../src/app.ts';
import { readConfig } from '../../src/config.ts';
import { createDependencies } from '../../src/dependencies.ts';
import type { Mailer } from '../../src/mail/mailer.ts';
import { openNodeSqlite } from '../node-sqlite.ts';
import { createRecordingPushSender } from '../recording-push-sender.ts';

export type Stage = Awaited<ReturnType<typeof openStage>>;

/**
 * A server of its own on the same database, with devices to talk to it. Their clock can be set to
 * the past, since the server dates invoices itself. Its mail goes nowhere.
 */
export async function openStage(settings: Record<string, string>, timeZone: string) {
  let nowMs = Date.now();
  const clock = { now: () => nowMs };
  const present = toInstant(nowMs);
  const day = (offset: number) => addDays(dayOf(present, timeZone), offset);

  const latestSubjects = new Map<string, string>();
  const mailer: Mailer = {
    send({ to, subject }) {
      latestSubjects.set(to, subject);
      return Promise.resolve({ rejected: [] });
    },
  };

  const { app, services } = await buildApp({
    ...createDependencies(readConfig(settings)),
    clock,
    mailer,
    pushSender: createRecordingPushSender(),
  });
  const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  const devices: Device[] = [];
  const refusals: string[] = [];

  return {
    /** The day so many days after the real today, or before it if negative. */
    day,
    hasPassed: (offset: number, time: string) => instantAt(day(offset), time, timeZone) <= present,
    hasAccount: async (email: string) => (await findAccount(services.db, email)) !== undefined,

    setClock(offset: number, time: string) {
      nowMs = Date.parse(instantAt(day(offset), time, timeZone));
    },

    async signIn(email: string): Promise<Device> {
      const device = await openNodeDevice({ apiUrl, clock, timeZone });
      devices.push(device);
      device.sync.onRefused((reason) => refusals.push(reason));

      await requestSignInCode(device, email);
      const code = latestSubjects.get(email)?.slice(0, CODE_LENGTH) ?? '';
      await signInWithCode(device, { email, code });
      await device.sync.now();
      return device;
    },

    /** Quicker than online, since the changes then go up in batches. */
    async offline(work: () => Promise<void>) {
      for (const device of devices) await device.sync.stop();
      await work();
      for (const device of devices) device.sync.start();
      // Each sends what it has, and then hears what the others sent.
      for (const device of [...devices, ...devices]) await device.sync.now();
    },

    /** Sends what the devices still hold. Throws if the server has refused anything. */
    async signEveryoneOut() {
      for (const device of devices) {
        await device.sync.now();
        await signOut(device);
      }
      if (refusals.length > 0) throw new Error(`Sample data was refused: ${refusals.join(' ')}`);
    },

    async close() {
      for (const device of devices) await device.close();
      await app.close();
    },
  };
}

function openNodeDevice({
  timeZone,
  ...server
}: {
  apiUrl: string;
  clock: Clock;
  timeZone: string;
}) {
  let refreshToken: string | undefined;
  function keep(token?: string) {
    refreshToken = token;
    return Promise.resolve();
  }

  return openDevice({
    ...server,
    database: openNodeSqlite(),
    newId: () => randomUUID(),
    fetch,
    openSocket: (url) => new WebSocket(url),
    tokenStore: {
      refreshTokenIn: 'body',
      read: () => Promise.resolve(refreshToken),
      write: keep,
      clear: keep,
    },
    describeDevice: () => ({ name: 'Sample phone', timeZone }),
    reportError: console.error,
  });
}
