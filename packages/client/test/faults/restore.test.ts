import { startInThisProcess } from '@focus/server/test/stoppable-server';
import { minutes } from '@focus/server/test/test-clock';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  addCard,
  editBusinessProfile,
  editCard,
  recordPayment,
  refusedChanges,
  startFocus,
  stopTimer,
} from '../../src/index.ts';
import { expectAgreement, expectAgreementSoon } from '../agreement.ts';
import { aBoardWithCard } from '../builders.ts';
import { aTogglReport, importText } from '../imports/import-files.ts';
import { aBusiness, aDraft, issue, logTime, TODAY } from '../invoices/builders.ts';
import { inviteAndAccept } from '../members/builders.ts';
import { accountOf, goOffline, goOnline, rowsOf, signInAs, syncAll } from '../test-device.ts';
import { anEntry } from '../time/builders.ts';
import { stoppableWorldForFile } from './stoppable-world.ts';

let aheadMs = 0;
const clock = { now: () => Date.now() + aheadMs };
beforeEach(() => void (aheadMs = 0));

const world = await stoppableWorldForFile((settings) => startInThisProcess(settings, clock));
const { server } = world;

const aDevice = (options = {}) => world.aDevice({ clock, ...options });
const valuesOf = async (device, table, field) =>
  (await rowsOf(device, table)).map((row) => row[field]).sort();

async function backUp() {
  await syncAll(...world.devices);
  await server.backUp();
}

/** Every device is offline afterwards, so that the test decides who returns first. */
async function restore() {
  for (const device of world.devices) device.adapters.network.goOffline();
  await server.restore();
}

async function fiveMinutesPass() {
  aheadMs += minutes(5);
  await syncAll(...world.devices);
}

test('a device sends what it did since the backup again, without the user', async () => {
  const device = await aDevice();
  const business = await aBusiness(device);
  await logTime(business, { durationSec: 900 });
  await backUp();
  await editCard(device, business.cardId, { title: 'Payment page' });
  await startFocus(device, business.cardId);
  await fiveMinutesPass();
  await stopTimer(device);
  await device.sync.now();
  const lengths = await valuesOf(device, 'sessions', 'durationSec');

  await server.restore();

  await expectAgreementSoon(server.db, [device]);
  expect(await valuesOf(device, 'cards', 'title')).toEqual(['Payment page']);
  expect(await valuesOf(device, 'sessions', 'durationSec')).toEqual([lengths[0], 900]);
});

test('sent and unsent work on a card comes back, though the card’s author returns last', async () => {
  const [mara, theo] = await Promise.all([aDevice(), aDevice({ name: 'theo' })]);
  const { boardId, columnIds } = await aBoardWithCard(mara);
  await inviteAndAccept(mara, theo, { teamId: boardId });
  await backUp();
  const cardId = await addCard(mara, { boardId, columnId: columnIds[0], title: 'Search' });
  await syncAll(mara, theo);
  await editCard(theo, cardId, { title: 'Search page' });
  await goOffline(theo);
  await editCard(theo, cardId, { description: 'Not sent yet' });

  await restore();
  await goOnline(theo);
  await goOnline(mara);
  await fiveMinutesPass();

  expect(await rowsOf(mara, 'cards')).toContainEqual(
    expect.objectContaining({ title: 'Search page', description: 'Not sent yet' }),
  );
  expect(await theo.read(refusedChanges())).toEqual([]);
  await expectAgreement(server.db, [mara, theo]);
});

describe('what commands made since the backup', () => {
  test('a new member’s time comes back once they are invited again', async () => {
    const [mara, theo] = await Promise.all([aDevice(), aDevice({ name: 'theo' })]);
    const board = await aBoardWithCard(mara);
    await backUp();
    await inviteAndAccept(mara, theo, { teamId: board.boardId });
    await anEntry(theo, board);
    await theo.sync.now();

    await restore();
    await Promise.all([goOnline(mara), goOnline(theo)]);
    const waiting = await theo.read(refusedChanges());
    await inviteAndAccept(mara, theo, { teamId: board.boardId });
    await fiveMinutesPass();

    expect(waiting).toMatchObject([{ label: 'Add time' }]);
    expect(await valuesOf(mara, 'sessions', 'durationSec')).toEqual([3600]);
    await expectAgreement(server.db, [mara, theo]);
  });

  test('time on an imported project comes back once the file is imported again', async () => {
    const device = await aDevice();
    await backUp();
    await importText(device, aTogglReport([{}]));
    const [project] = await rowsOf(device, 'projects');
    await anEntry(device, { projectId: project.id }, { durationSec: 900 });
    await device.sync.now();

    await restore();
    await goOnline(device);
    await importText(device, aTogglReport([{}]));
    await fiveMinutesPass();

    expect(await valuesOf(device, 'sessions', 'durationSec')).toEqual([3600, 900]);
  });

  test('a device that signed in keeps its work, and sends it after a new sign-in', async () => {
    const phone = await aDevice();
    const { email } = accountOf(phone);
    const board = await aBoardWithCard(phone);
    await backUp();
    const tablet = await aDevice({ email });
    await anEntry(tablet, board);
    await tablet.sync.now();

    await restore();
    await expect(goOnline(tablet)).rejects.toMatchObject({ status: 401 });
    await signInAs(tablet, server, email);
    await goOnline(phone);

    expect(await valuesOf(phone, 'sessions', 'durationSec')).toEqual([3600]);
  });

  test('an invoice is a draft again, and gets its payment back when it is issued anew', async () => {
    const { device, draftId, workspaceId } = await aDraft(await aDevice());
    await backUp();
    await issue(device, draftId);
    await recordPayment(device, { invoiceId: draftId, amount: '50.00', paidOn: TODAY });
    await device.sync.now();

    await restore();
    await goOnline(device);
    const invoicesLeft = await rowsOf(device, 'invoices');
    await editBusinessProfile(device, workspaceId, { isNumberConfirmed: true });
    const invoice = await issue(device, draftId);
    await fiveMinutesPass();

    expect(invoicesLeft).toEqual([]);
    expect(invoice).toMatchObject({ number: 'INV-0001', total: '200.00' });
    expect(await valuesOf(device, 'payments', 'amount')).toEqual(['50.00']);
  });
});

test('issuing waits for the owner to confirm the next number, after each restore anew', async () => {
  const { device, draftId, workspaceId } = await aDraft(await aDevice());
  const confirm = (nextInvoiceNumber) =>
    editBusinessProfile(device, workspaceId, { nextInvoiceNumber, isNumberConfirmed: true });
  await backUp();
  await restore();
  await goOnline(device);
  await confirm(7);
  await issue(device, draftId);

  await restore();
  await goOnline(device);

  await expect(issue(device, draftId)).rejects.toThrow('Confirm the next invoice number');
  await confirm(8);
  expect(await issue(device, draftId)).toMatchObject({ number: 'INV-0008' });
});
