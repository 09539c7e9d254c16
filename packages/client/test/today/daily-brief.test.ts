import { expect, test } from 'vitest';

import { addCard, dailyBrief } from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { syncAll } from '../test-device.ts';
import { anEntry } from '../time/builders.ts';
import { worldForFile } from '../world-for-file.ts';

const { aDevice, aTeammate } = await worldForFile();

const briefOf = (device) => device.read(dailyBrief('2027-03-11', 'Europe/Berlin'));

test('the brief parts overdue cards from today’s, and leaves out later and done ones', async () => {
  const device = await aDevice();
  const { boardId, columnIds } = await aBoardWithCard(device);
  const [toDo, , done] = columnIds;
  await addCard(device, { boardId, columnId: toDo, title: 'Late', dueDate: '2027-03-10' });
  await addCard(device, { boardId, columnId: toDo, title: 'Now', dueDate: '2027-03-11' });
  await addCard(device, { boardId, columnId: toDo, title: 'Later', dueDate: '2027-03-12' });
  await addCard(device, { boardId, columnId: done, title: 'Finished', dueDate: '2027-03-11' });

  expect(await briefOf(device)).toMatchObject({
    overdue: [{ title: 'Late' }],
    dueToday: [{ title: 'Now' }],
  });
});

test('yesterday’s time is one’s own, even for an owner', async () => {
  const owner = await aDevice();
  const board = await aBoardWithCard(owner);
  const theo = await aTeammate(owner, board.boardId);
  await anEntry(owner, board, { start: '2027-03-09T23:30:00.000Z', durationSec: 600 });
  await anEntry(theo, board, { start: '2027-03-10T09:00:00.000Z' });
  await syncAll(theo, owner);

  expect((await briefOf(owner)).yesterday.totalSec).toBe(600);
});
