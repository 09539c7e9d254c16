import { startMainProcess } from '@focus/server/test/main-process';
import { startInThisProcess } from '@focus/server/test/stoppable-server';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { editCard, OfflineError } from '../../src/index.ts';
import { expectAgreementSoon } from '../agreement.ts';
import { aBusiness, aDraft, emailTo, issue, logTime } from '../invoices/builders.ts';
import { goOffline, rowsOf } from '../test-device.ts';
import { stoppableWorldForFile } from './stoppable-world.ts';
import { watchSockets } from './watch-sockets.ts';

const world = await stoppableWorldForFile(startMainProcess);
const { server } = world;

/** A push of three changes: the first committed, the second half written, the third not begun. */
async function aPushHeldHalfway() {
  const device = await world.aDevice();
  const business = await aBusiness(device);
  await goOffline(device);
  await editCard(device, business.cardId, { title: 'Payment page' });
  await logTime(business, { durationSec: 600 });
  await logTime(business, { durationSec: 900 });

  const block = await server.blockWritesTo('card_totals');
  device.adapters.network.goOnline();
  await device.wake();
  await expect.poll(block.hasCaughtOne).toBe(true);
  return { device, block };
}

async function expectEachChangeOnce(device) {
  await expectAgreementSoon(server.db, [device]);
  expect(await rowsOf(device, 'cards')).toMatchObject([{ title: 'Payment page' }]);
  expect(await rowsOf(device, 'sessions')).toHaveLength(2);
  expect(await rowsOf(device, 'card_totals')).toMatchObject([{ totalSec: 1500 }]);
}

describe('a server that is killed', () => {
  test('in mid-push gets each change once, without the user', async () => {
    const { device, block } = await aPushHeldHalfway();

    await server.kill();
    block.release();
    await server.start();

    await expectEachChangeOnce(device);
  });

  test('in mid-issue has used no number, billed no time and sent no mail', async () => {
    const { device, draftId, billingEmail } = await aDraft(await world.aDevice());
    const block = await server.blockWritesTo('deliveries');
    const firstTry = issue(device, draftId, emailTo(billingEmail)).catch((error) => error);
    await expect.poll(block.hasCaughtOne).toBe(true);

    await server.kill();
    block.release();
    await server.start();
    const invoice = await issue(device, draftId, emailTo(billingEmail));

    expect(await firstTry).toBeInstanceOf(OfflineError);
    expect(invoice).toMatchObject({ number: 'INV-0001', total: '200.00' });
    await expect.poll(() => rowsOf(device, 'deliveries')).toMatchObject([{ state: 'sent' }]);
    expect(server.mailsTo(billingEmail)).toHaveLength(1);
  });
});

describe('a server whose database connections are cut', () => {
  test('in mid-push stays up, and gets each change once, without the user', async () => {
    const { device, block } = await aPushHeldHalfway();

    await block.cutOtherConnections();
    block.release();

    await expectEachChangeOnce(device);
  });

  test('listens to the other processes again', async () => {
    const other = await startInThisProcess({ ...server.settings, PORT: '0' });
    onTestFinished(other.stop);
    const sockets = watchSockets();
    const phone = await world.aDevice({ openSocket: sockets.open });
    const laptop = await world.anotherDeviceOf(phone, { apiUrl: other.url });
    const { cardId } = await aBusiness(laptop);
    await expect.poll(() => rowsOf(phone, 'cards')).toHaveLength(1);

    await server.database.cutConnections();
    const listeners = sql`select from pg_stat_activity
      where datname = current_database() and query like 'listen %' and state = 'idle'`;
    await expect.poll(async () => (await listeners.execute(server.db)).rows).toHaveLength(2);
    await editCard(laptop, cardId, { title: 'Payment page' });

    await expect.poll(() => sockets.messages.join()).toContain('Payment page');
  });
});
