import { randomUUID } from 'node:crypto';

import { STOPWATCH_PLAN } from '@focus/domain';
import { expect, test } from 'vitest';

import { updateRows } from '../../src/sync/rows.ts';
import { transact } from '../../src/sync/transaction.ts';
import { anApiBoard, anApiPerson, creating, deleting } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';
import { anAction, aRunOn } from './builders.ts';

const server = await serverForFile();

async function aStartedRun(fields = {}) {
  const mara = await anApiPerson(server);
  const run = aRunOn(await anApiBoard(mara), fields);
  await mara.push([creating('runs', run)]);
  return { mara, run };
}

test("nobody can stop another person's run", async () => {
  const { run } = await aStartedRun();
  const theo = await anApiPerson(server);

  const result = await theo.push([
    creating('run_actions', anAction(run, 'stop', { userId: theo.userId })),
  ]);

  expect(result).toMatchObject({ status: 'refused', reason: 'That timer is not yours.' });
});

test('someone who is not on the board cannot time its card', async () => {
  const { run } = await aStartedRun();
  const theo = await anApiPerson(server);

  const result = await theo.push([
    creating('runs', { ...run, id: randomUUID(), userId: theo.userId }),
  ]);

  expect(result).toMatchObject({ status: 'refused' });
});

test('a device cannot write who is timing', async () => {
  const { mara } = await aStartedRun();
  const [timing] = await mara.rows('timings');

  expect(await mara.push([deleting('timings', timing)])).toMatchObject({ status: 'refused' });
});

test('a focus cannot be given a real end', async () => {
  const { mara, run } = await aStartedRun();

  const result = await mara.push([creating('run_actions', anAction(run, 'end'))]);

  expect(result).toMatchObject({
    status: 'refused',
    reason: 'Only a stopwatch can be given its end.',
  });
});

test('a real end in the future counts only up to the present', async () => {
  const { mara, run } = await aStartedRun({
    ...STOPWATCH_PLAN,
    startedAt: '2027-03-11T00:00:00.000Z',
  });

  await mara.push([
    creating('run_actions', anAction(run, 'end', { at: '2027-03-12T00:00:00.000Z' })),
  ]);

  expect(await mara.rows('sessions')).toMatchObject([{ durationSec: 32_400 }]);
});

test('a late stop does not shorten a session that is on an invoice', async () => {
  const { mara, run } = await aStartedRun({ startedAt: '2027-03-11T08:00:00.000Z' });
  const sessions = await mara.rows('sessions');
  await transact(server.services, [], (tx) =>
    updateRows(tx, 'sessions', sessions, { invoiceId: randomUUID() }),
  );

  await mara.push([
    creating('run_actions', anAction(run, 'stop', { at: '2027-03-11T08:10:00.000Z' })),
  ]);

  expect(await mara.rows('sessions')).toMatchObject([{ durationSec: 1500 }]);
});
