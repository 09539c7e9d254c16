import { describe, expect, test } from 'vitest';

import {
  boardColumns,
  boardProgress,
  cardFace,
  columnCards,
  completeCard,
  dueCardCount,
  dueCards,
  editCard,
  isAffected,
  NO_CARD_FILTER,
  searchCards,
  trashCard,
} from '../../src/index.ts';
import { accountOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { aBoard, titlesIn } from './builders.ts';

const world = await worldForFile();
const titlesOf = (cards) => cards.map((card) => card.title);
const THIS_WEEK = { from: '2027-03-11', to: '2027-03-14' };

describe('a search of all boards', () => {
  test.each([
    ['ignores case in any alphabet', 'ПРОЕКТ', ['Проект Ёлка']],
    ['needs every word, wherever each is', 'web blue', ['Logo']],
    ['puts titles before descriptions', 'logo', ['Logo', 'Fonts [50%*]']],
    ['takes wildcards as text', '*', ['Fonts [50%*]']],
    ['takes brackets as text', '[', ['Fonts [50%*]']],
  ])('%s', async (_name, text, titles) => {
    const device = await world.aDevice();
    await aBoard(device, { toDo: [{ title: 'Logo', tags: ['Web'], description: 'In blue' }] });
    await aBoard(device, {
      toDo: ['Проект Ёлка', { title: 'Fonts [50%*]', description: 'For the web logo' }],
    });

    expect(titlesOf(await device.read(searchCards({ text })))).toEqual(titles);
  });
});

test('a card must pass every part of a filter', async () => {
  const device = await world.aDevice();
  const wanted = { assigneeIds: [accountOf(device).userId], tags: ['Web'], priority: 3 };
  const board = await aBoard(device, {
    toDo: [
      { ...wanted, title: 'Match' },
      { ...wanted, title: 'Unassigned', assigneeIds: [] },
      { ...wanted, title: 'Print', tags: ['Print'] },
      { ...wanted, title: 'Low', priority: 1 },
    ],
  });

  const filter = { ...NO_CARD_FILTER, ...wanted, priority: [3, 4] };

  expect(await titlesIn(device, board, 'To Do', filter)).toEqual(['Match']);
});

test('a shelf holds and counts only the open cards that are due in its days', async () => {
  const device = await world.aDevice();
  const due = (title, dueDate = '2027-03-14') => ({ title, dueDate });
  const { boardId, ids } = await aBoard(device, {
    toDo: [
      due('Open'),
      due('Done'),
      due('Deleted'),
      due('Past', '2027-03-10'),
      due('Later', '2027-03-15'),
    ],
  });
  await completeCard(device, ids.Done);
  await trashCard(device, ids.Deleted);

  expect(titlesOf(await device.read(dueCards({ ...THIS_WEEK, boardId })))).toEqual(['Open']);
  expect(await device.read(dueCardCount(boardId, THIS_WEEK))).toBe(1);
});

test.each([
  ['Logo', { title: 'Mark' }, ['face']],
  ['Logo', { dueDate: '2027-03-12' }, ['face', 'shelf']],
  ['Copy', { priority: 4, tags: ['Web'] }, []],
  ['Copy', { dueDate: '2027-06-01' }, ['sortedColumn']],
])('editing %s with %j reruns only %j', async (title, fields, rerun) => {
  const device = await world.aDevice();
  const { boardId, ids } = await aBoard(device, {
    toDo: ['Logo'],
    doing: ['Copy'],
    doingSortsBy: 'dueDate',
  });
  await device.sync.now();
  const columns = await device.read(boardColumns(boardId));
  const queries = Object.entries({
    face: cardFace(ids.Logo),
    manualColumn: columnCards({ column: columns[0], columns }, 40),
    sortedColumn: columnCards({ column: columns[1], columns }, 40),
    shelf: dueCardCount(boardId, THIS_WEEK),
    progress: boardProgress(boardId),
  });
  const writes = [];
  device.store.onWritten((written) => writes.push(written));

  await editCard(device, ids[title], fields);
  await device.sync.now();

  const affected = queries.filter(([, { watch }]) => writes.some((one) => isAffected(watch, one)));
  expect(affected.map(([name]) => name)).toEqual(rerun);
});
