import { HEARTBEAT_MS, MAX_CHANGES_PER_PUSH } from '@focus/domain';
import { days, minutes } from '@focus/server/test/test-clock';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  addCard,
  createDraft,
  editCard,
  refusedChanges,
  startFocus,
  stopTimer,
  trashCard,
  update,
  voidInvoice,
} from '../../src/index.ts';
import { expectAgreement, expectAgreementSoon } from '../agreement.ts';
import { aBoardWithCard } from '../builders.ts';
import { aBusiness, issue } from '../invoices/builders.ts';
import { goOffline, goOnline, rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { watchSockets } from './watch-sockets.ts';

const world = await worldForFile();
const { clock } = world.server;
const { db } = world.server.services;

test('a device that was offline for 60 days loses no minute, though its card is long gone', async () => {
  const mara = await world.aDevice();
  const { boardId, cardId } = await aBoardWithCard(mara);
  let theo = await world.aTeammate(mara, boardId);
  await goOffline(theo);
  await trashCard(mara, cardId);
  await mara.sync.now();

  for (let day = 0; day < 60; day++) {
    await startFocus(theo, cardId);
    clock.set(clock.now() + minutes(10));
    await stopTimer(theo);
    clock.set(clock.now() + days(1));
  }
  await world.server.runScheduledJobs();
  theo.adapters.network.goOnline();
  theo = await world.restart(theo);

  await expectAgreementSoon(db, [theo, mara]);
  const sessions = await rowsOf(mara, 'sessions');
  expect(sessions.map(({ durationSec }) => durationSec)).toEqual(Array(60).fill(600));
  expect(await rowsOf(theo, 'cards')).toEqual([]);
  expect(await theo.read(refusedChanges())).toEqual([]);
});

describe('a socket that stops reading', () => {
  /** The phone's socket is paused. `serverEnd` is the same socket as the server has it. */
  async function aStalledPhone(laptop) {
    const sockets = watchSockets();
    const serverEnds = [];
    await expect.poll(() => world.server.app.websocketServer.clients.size).toBe(1);
    world.server.app.websocketServer.once('connection', (socket) => serverEnds.push(socket));

    const phone = await world.anotherDeviceOf(laptop, { openSocket: sockets.open });
    await expect.poll(() => sockets.messages.join()).toContain('heartbeat');
    sockets.opened[0].pause();
    return { phone, socket: sockets.opened[0], serverEnd: serverEnds[0] };
  }

  test('is cut once too much waits for it, and its device then catches up', async () => {
    const laptop = await world.aDevice();
    const { boardId, columnIds } = await aBoardWithCard(laptop);
    const card = {
      boardId,
      columnId: columnIds[0],
      title: 'Long',
      description: '文'.repeat(20_000),
    };
    const cardIds = await Promise.all(Array.from({ length: 17 }, () => addCard(laptop, card)));
    await laptop.sync.now();
    const { phone, socket, serverEnd } = await aStalledPhone(laptop);

    let megabytes = 0;
    while (serverEnd.readyState === serverEnd.OPEN && ++megabytes < 50) {
      const edits = cardIds.map((id) => update('cards', id, { title: `Edit ${megabytes}` }));
      await laptop.change('Edit cards', edits);
      await laptop.sync.now();
    }
    socket.resume();

    expect(megabytes).toBeLessThan(50);
    await expectAgreementSoon(db, [phone]);
  });

  test('is cut at its second heartbeat, and its device then catches up', async () => {
    const laptop = await world.aDevice();
    const { cardId } = await aBoardWithCard(laptop);
    const intervals = vi.spyOn(globalThis, 'setInterval');
    onTestFinished(() => intervals.mockRestore());
    const { phone, socket, serverEnd } = await aStalledPhone(laptop);
    const [beat] = intervals.mock.calls.findLast(([, delayMs]) => delayMs === HEARTBEAT_MS);

    beat();
    beat();
    await expect.poll(() => serverEnd.readyState).toBe(serverEnd.CLOSED);
    await editCard(laptop, cardId, { title: 'Payment page' });
    await laptop.sync.now();
    socket.resume();

    await expect.poll(() => rowsOf(phone, 'cards')).toMatchObject([{ title: 'Payment page' }]);
  });
});

describe('a connection that dies between a run’s start and its stop', () => {
  /** Theo focused for 10 minutes offline. The start was the last change of the one push he made. */
  async function aStartWithoutItsStop() {
    const business = await aBusiness(await world.aDevice());
    const theo = await world.aTeammate(business.device, business.boardId);
    const { network } = theo.adapters;
    await goOffline(theo);

    for (let count = 1; count < MAX_CHANGES_PER_PUSH; count++) {
      await editCard(theo, business.cardId, { title: `Edit ${count}` });
    }
    await startFocus(theo, business.cardId);
    await world.advance(minutes(10));
    await stopTimer(theo);
    await world.advance(minutes(60));

    const unsubscribe = theo.store.onWritten(network.goOffline);
    await expect(goOnline(theo)).rejects.toThrow('needs a connection');
    unsubscribe();
    await business.device.sync.now();
    return { ...business, mara: business.device, theo };
  }

  test('can get the whole focus billed, and voiding then gives back only the time worked', async () => {
    const { mara, theo, clientId } = await aStartWithoutItsStop();
    const invoice = await issue(mara, await createDraft(mara, clientId));
    await goOnline(theo);

    await voidInvoice(mara, invoice.id);

    expect(invoice.hours).toBe('0.42');
    expect(await rowsOf(mara, 'sessions')).toMatchObject([{ durationSec: 600, invoiceId: null }]);
    await expectAgreement(db, [mara]);
  });
});
