import { DAY_MS } from '@focus/domain';
import { describe, expect, test } from 'vitest';

import {
  addCard,
  addColumn,
  addSubtask,
  cardById,
  deleteBoard,
  deleteColumn,
  editBoard,
  editCard,
  editColumn,
  moveCard,
  moveColumn,
  purgeCard,
  removeSubtask,
  restoreCard,
  tickSubtask,
  trashCard,
} from '../../src/index.ts';
import { accountOf, goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { aBoard, anHourOn, titlesIn } from './builders.ts';

const world = await worldForFile();
const LIVE = { timeout: 10_000, interval: 10 };

async function aSharedBoard() {
  const mara = await world.aDevice();
  const board = await aBoard(mara, { toDo: ['Logo', 'Fonts'] });
  const subtaskId = await addSubtask(mara, board.ids.Logo, 'Sketch');
  const theo = await world.aTeammate(mara, board.boardId);
  return { mara, theo, board: { ...board, subtaskId }, cardId: board.ids.Logo };
}

async function whileApart(devices, work) {
  for (const device of devices) await goOffline(device);
  await work();
  for (const device of devices) await goOnline(device);
  await syncAll(...devices);
}

describe('a teammate sees, with no pull,', () => {
  const sortedRows = async (device, table) =>
    (await rowsOf(device, table)).sort((a, b) => a.id.localeCompare(b.id));

  test.each([
    [
      'a new card',
      'cards',
      (on, { boardId, doneId }) => addCard(on, { boardId, columnId: doneId, title: 'Copy' }),
    ],
    ['an edited card', 'cards', (on, { ids }) => editCard(on, ids.Logo, { priority: 4 })],
    [
      'a moved card',
      'cards',
      (on, { ids, doneId }) => moveCard(on, ids.Logo, { columnId: doneId }),
    ],
    ['a deleted card', 'cards', (on, { ids }) => trashCard(on, ids.Logo)],
    ['a tick', 'subtasks', (on, { subtaskId }) => tickSubtask(on, subtaskId, true)],
    ['a removed subtask', 'subtasks', (on, { subtaskId }) => removeSubtask(on, subtaskId)],
    ['a new column', 'columns', (on, { boardId }) => addColumn(on, boardId, 'Ideas')],
    ['a sort rule', 'columns', (on, { toDoId }) => editColumn(on, toDoId, { sortRule: 'dueDate' })],
    ['a moved column', 'columns', (on, { doneId }) => moveColumn(on, doneId, 0)],
    ['a deleted column', 'columns', (on, { doneId }) => deleteColumn(on, doneId)],
    ['a renamed board', 'boards', (on, { boardId }) => editBoard(on, boardId, { name: 'Shop' })],
    ['a deleted board go with its cards', 'cards', (on, { boardId }) => deleteBoard(on, boardId)],
  ])('%s', async (_name, table, act) => {
    const { mara, theo, board } = await aSharedBoard();
    const before = await sortedRows(theo, table);

    await act(mara, board);
    await mara.sync.now();

    const after = await sortedRows(mara, table);
    expect(after).not.toEqual(before);
    await expect.poll(() => sortedRows(theo, table), LIVE).toEqual(after);
  });
});

describe('after working apart', () => {
  async function bothFillOneGap(count: number) {
    const { mara, theo, board } = await aSharedBoard();
    const { boardId, toDoId: columnId, ids } = board;

    await whileApart([mara, theo], async () => {
      for (const [name, device] of Object.entries({ mara, theo })) {
        for (let number = 1; number <= count; number++) {
          const title = `${name} ${number}`;
          ids[title] = await addCard(device, { boardId, columnId, title });
          await moveCard(device, ids[title], { columnId, afterId: ids.Logo });
        }
      }
    });
    return { mara, theo, board };
  }

  test('100 cards each in one gap have the same order on both, with room between any two', async () => {
    const { mara, theo, board } = await bothFillOneGap(100);
    const others = (await titlesIn(theo, board, 'To Do')).slice(0, 201);

    // Every second pair of neighbours has equal positions. These are such a pair.
    await moveCard(mara, board.ids.Fonts, {
      columnId: board.toDoId,
      afterId: board.ids[others[99]],
    });
    await syncAll(mara, theo);

    const expected = others.toSpliced(100, 0, 'Fonts');
    expect(await titlesIn(mara, board, 'To Do')).toEqual(expected);
    expect(await titlesIn(theo, board, 'To Do')).toEqual(expected);
  });

  test('a card added to a deleted column shows in the first', async () => {
    const { mara, theo, board } = await aSharedBoard();

    await whileApart([mara, theo], async () => {
      await deleteColumn(mara, board.doingId);
      await addCard(theo, { boardId: board.boardId, columnId: board.doingId, title: 'Copy' });
    });

    expect(await titlesIn(mara, board, 'To Do')).toContain('Copy');
  });

  test('the assignees that two people added are both assigned', async () => {
    const { mara, theo, cardId } = await aSharedBoard();
    const [maraId, theoId] = [mara, theo].map((device) => accountOf(device).userId);

    await whileApart([mara, theo], async () => {
      await editCard(mara, cardId, { assigneeIds: [maraId] });
      await editCard(theo, cardId, { assigneeIds: [theoId] });
    });

    expect((await mara.read(cardById(cardId))).assigneeIds).toEqual([maraId, theoId]);
  });

  test('a restored card survives a late "Delete forever"', async () => {
    const { mara, theo, board, cardId } = await aSharedBoard();
    await trashCard(mara, cardId);

    await whileApart([mara, theo], async () => {
      await restoreCard(mara, cardId);
      await purgeCard(theo, cardId);
    });

    expect(await titlesIn(theo, board, 'To Do')).toEqual(['Fonts', 'Logo']);
  });

  test("a member's time on a deleted board is kept, and billable", async () => {
    const { mara, theo, board, cardId } = await aSharedBoard();

    await whileApart([mara, theo], async () => {
      await deleteBoard(mara, board.boardId);
      await anHourOn(theo, cardId);
    });

    expect(await rowsOf(mara, 'sessions')).toMatchObject([
      { task: 'Logo', durationSec: 3600, isBillable: true },
    ]);
  });
});

test("a deleted column's cards stay put when another column becomes the first", async () => {
  const { mara, board } = await aSharedBoard();
  await deleteColumn(mara, board.toDoId);

  await moveColumn(mara, board.doneId, 0);
  await mara.sync.now();

  expect(await titlesIn(mara, board, 'Doing')).toEqual(['Logo', 'Fonts']);
});

test("members can record time on the board's new project", async () => {
  const { mara, theo, board, cardId } = await aSharedBoard();
  const { projectId } = await aBoard(mara, { name: 'Retainer' });
  await editBoard(mara, board.boardId, { projectId });
  await syncAll(mara, theo);

  await anHourOn(theo, cardId);
  await syncAll(theo, mara);

  expect(await rowsOf(mara, 'sessions')).toMatchObject([{ projectId }]);
});

describe('a card in the Trash', () => {
  async function rowCountsAfter(days: number) {
    const { mara, cardId } = await aSharedBoard();
    await anHourOn(mara, cardId);
    await trashCard(mara, cardId);
    await mara.sync.now();

    await world.advance(days * DAY_MS);
    await mara.sync.now();

    const tables = ['cards', 'subtasks', 'card_totals', 'sessions'];
    const counts = tables.map(async (table) => [table, (await rowsOf(mara, table)).length]);
    return Object.fromEntries(await Promise.all(counts));
  }

  test('is whole after 29 days', async () => {
    expect(await rowCountsAfter(29)).toEqual({
      cards: 2,
      subtasks: 1,
      card_totals: 1,
      sessions: 1,
    });
  });

  test('is purged after 30 with its subtasks and total, and its time stays', async () => {
    expect(await rowCountsAfter(30)).toEqual({
      cards: 1,
      subtasks: 0,
      card_totals: 0,
      sessions: 1,
    });
  });
});
