import { describe, expect, test } from 'vitest';

import {
  addColumn,
  boardColumns,
  boardProgress,
  columnCards,
  completeCard,
  deleteColumn,
  editColumn,
  moveCard,
  NO_CARD_FILTER,
  resortWarning,
  restoreCard,
  trashCard,
} from '../../src/index.ts';
import { worldForFile } from '../world-for-file.ts';
import { aBoard, titlesIn } from './builders.ts';

const world = await worldForFile();

async function aBoardOf(cards) {
  const device = await world.aDevice();
  return { device, board: await aBoard(device, cards) };
}

describe('a sorted column', () => {
  const aSortedBoard = () =>
    aBoardOf({
      toDo: [{ title: 'New', dueDate: '2027-03-12', tags: ['Web'] }],
      doing: [
        { title: 'Undated', priority: 4 },
        { title: 'Friday A', dueDate: '2027-03-12' },
        { title: 'Friday B', dueDate: '2027-03-12', priority: 4 },
        { title: 'Monday', dueDate: '2027-03-08' },
      ],
      doingSortsBy: 'dueDate',
    });

  test('by due date puts cards with none last', async () => {
    const { device, board } = await aSortedBoard();

    expect(await titlesIn(device, board, 'Doing')).toEqual([
      'Monday',
      'Friday A',
      'Friday B',
      'Undated',
    ]);
  });

  test('by priority puts the highest first, and then goes by due date', async () => {
    const { device, board } = await aSortedBoard();

    await editColumn(device, board.doingId, { sortRule: 'priority' });

    expect(await titlesIn(device, board, 'Doing')).toEqual([
      'Friday B',
      'Undated',
      'Monday',
      'Friday A',
    ]);
  });

  test.each([
    { after: 'nothing', warned: 2, place: 2 },
    { after: 'Monday', warned: undefined, place: 2 },
    { after: 'Friday A', warned: undefined, place: 3 },
    { after: 'Undated', warned: 4, place: 4 },
  ])(
    'puts a card dropped after $after at $place, and warns if that is elsewhere',
    async ({ after, warned, place }) => {
      const { device, board } = await aSortedBoard();
      const destination = { columnId: board.doingId, afterId: board.ids[after] ?? null };

      const warning = await device.read(resortWarning(board.ids.New, destination));
      await moveCard(device, board.ids.New, destination);

      expect(warning?.place).toBe(warned);
      expect((await titlesIn(device, board, 'Doing'))[place - 1]).toBe('New');
    },
  );

  test('gives no warning over cards that a filter hides', async () => {
    const { device, board } = await aSortedBoard();
    const top = { columnId: board.doingId, afterId: null };

    const warning = resortWarning(board.ids.New, top, { ...NO_CARD_FILTER, tags: ['Web'] });

    expect(await device.read(warning)).toBeNull();
  });
});

describe('a restored card', () => {
  test('goes to the end of its column', async () => {
    const { device, board } = await aBoardOf({ doing: ['Logo', 'Fonts'] });
    await trashCard(device, board.ids.Logo);

    await restoreCard(device, board.ids.Logo);

    expect(await titlesIn(device, board, 'Doing')).toEqual(['Fonts', 'Logo']);
  });

  test('goes to the first column when its own is gone', async () => {
    const { device, board } = await aBoardOf({ toDo: ['Fonts', 'Icons'], doing: ['Logo'] });
    await trashCard(device, board.ids.Logo);
    await deleteColumn(device, board.doingId);

    await restoreCard(device, board.ids.Logo);

    expect(await titlesIn(device, board, 'To Do')).toEqual(['Fonts', 'Icons', 'Logo']);
  });
});

test('a new last column reopens no done cards', async () => {
  const { device, board } = await aBoardOf({ toDo: ['Logo', 'Fonts'] });
  await completeCard(device, board.ids.Logo);

  await addColumn(device, board.boardId, 'Ideas');

  expect(await device.read(boardProgress(board.boardId))).toEqual({ cardCount: 2, doneCount: 1 });
});

test('a column reads only its first cards, and counts them all', async () => {
  const { device, board } = await aBoardOf({ toDo: ['Logo', 'Fonts', 'Icons'] });
  const columns = await device.read(boardColumns(board.boardId));

  const page = await device.read(columnCards({ column: columns[0], columns }, 2));

  expect(page).toEqual({ ids: [board.ids.Logo, board.ids.Fonts], count: 3 });
});
