import { COLUMNS, landingOf, liftedAt } from '../../src/features/boards/drag/board-geometry';
import { autoScrolled, gapFor, shiftOf } from '../../src/features/boards/drag/geometry';

const CARDS = [
  { id: 'short', start: 0, size: 60 },
  { id: 'tall', start: 60, size: 300 },
  { id: 'last', start: 360, size: 100 },
];

describe('the gap', () => {
  test.each([
    ['stays where a card was lifted', 'tall', 60, { index: 1, start: 60, afterId: 'short' }],
    ['waits for half of a tall card', 'short', 150, { index: 0, start: 0, afterId: null }],
    ['then passes it', 'short', 151, { index: 1, start: 300, afterId: 'tall' }],
    ['opens at the top', 'stranger', -40, { index: 0, start: 0, afterId: null }],
    ['opens at the end', 'stranger', 900, { index: 3, start: 460, afterId: 'last' }],
  ])('%s', (_name, id, start, gap) => {
    expect(gapFor(CARDS, { id, start })).toEqual(gap);
  });
});

describe('four items make way', () => {
  test.each([
    ['for one that goes down', 0, 2, [0, -50, -50, 0]],
    ['for one that goes up', 3, 1, [0, 50, 50, 0]],
    ['for one that leaves', 1, null, [0, 0, -50, -50]],
    ['for one that arrives', null, 1, [0, 50, 50, 50]],
  ])('%s', (_name, from, to, shifts) => {
    expect([0, 1, 2, 3].map((index) => shiftOf(index, { from, to, size: 50 }))).toEqual(shifts);
  });
});

describe('auto-scroll', () => {
  const list = { viewport: { start: 100, size: 500 }, contentSize: 1000 };

  test.each([
    ['rests in the middle', 200, 350, 200],
    ['creeps near an edge', 200, 572, 204],
    ['is fastest at the edge', 200, 600, 208],
    ['is no faster beyond it', 200, 900, 208],
    ['goes back at the first edge', 200, 100, 192],
    ['stops at the start', 3, 100, 0],
    ['stops at the end', 497, 600, 500],
  ])('%s', (_name, offset, fingerAt, after10Ms) => {
    expect(autoScrolled({ ...list, offset }, fingerAt, 10)).toBe(after10Ms);
  });

  test('leaves a list that fits alone', () => {
    expect(autoScrolled({ ...list, offset: 0, contentSize: 300 }, 600, 10)).toBe(0);
  });
});

describe('on a board that is scrolled both ways', () => {
  const viewport = { start: 50, size: 300 };
  const layouts = {
    [COLUMNS]: {
      items: [
        { id: 'toDo', start: 16, size: 300 },
        { id: 'doing', start: 316, size: 300 },
      ],
      viewport: { start: 0, size: 390 },
      offset: 200,
    },
    toDo: { items: [], viewport, offset: 0 },
    doing: { items: CARDS, viewport, offset: 100 },
  };
  const layoutOf = (id) => layouts[id];
  const card = { kind: 'card', id: 'last', size: 100, grip: { x: 84, y: 20 } };

  test('a finger lifts the card under it', () => {
    expect(liftedAt({ x: 200, y: 330 }, layoutOf)).toEqual(card);
  });

  test('a finger on a header lifts the column, not the card scrolled under it', () => {
    expect(liftedAt({ x: 200, y: 30 }, layoutOf)).toMatchObject({ kind: 'column', id: 'doing' });
  });

  test('a finger below the list lifts nothing', () => {
    expect(liftedAt({ x: 200, y: 360 }, layoutOf)).toBeUndefined();
  });

  test('a card that is let go where it was lifted has not moved', () => {
    expect(landingOf(card, { x: 200, y: 330 }, layoutOf).isMove).toBe(false);
  });

  test('a card lands at the top of an empty column', () => {
    expect(landingOf(card, { x: 40, y: 330 }, layoutOf)).toMatchObject({
      listId: 'toDo',
      afterId: null,
      corner: { x: -184, y: 50 },
    });
  });
});
