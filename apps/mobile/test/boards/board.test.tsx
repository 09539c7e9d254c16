import { addCard, addSubtask, tickSubtask } from '@focus/client';
import { columnNames, titlesIn } from '@focus/client/test/boards/builders';
import { fillBoard } from '@focus/client/test/boards/fill-board';
import { HOUR_MS } from '@focus/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { show } from '../test-app';
import { fillIn, press } from '../user';
import { world } from '../world';
import {
  aMembersApp,
  drag,
  holdAt,
  inColumn,
  mockHaptic,
  nextFrame,
  onCard,
  onHeader,
  openBoard,
} from './on-board';

const HIDDEN_TOO = { includeHiddenElements: true };
const copiesOf = (text: string) => screen.queryAllByText(text, HIDDEN_TOO);

const expectTitles = (device, board, column: string, titles: string[]) =>
  waitFor(async () => expect(await titlesIn(device, board, column)).toEqual(titles));

describe('dragging', () => {
  async function aBoardToDragOn() {
    const opened = await openBoard({ toDo: ['Logo', 'Fonts', 'Icons'], doing: ['Copy', 'Menu'] });
    await Promise.all([screen.findByText('Icons'), screen.findByText('Menu')]);
    return opened;
  }

  test("a card lifts with the platform's haptic", async () => {
    await aBoardToDragOn();

    await holdAt(onCard('To Do', 0));

    expect(mockHaptic.mock.calls).toEqual([[Platform.OS === 'ios' ? 'medium' : 'long-press']]);
  });

  test('a card moves within its column', async () => {
    const { device, board } = await aBoardToDragOn();

    await drag(onCard('To Do', 0), onCard('To Do', 1));

    await expectTitles(device, board, 'To Do', ['Fonts', 'Logo', 'Icons']);
  });

  test("a card lands in its gap although another device's card arrived in mid-drag", async () => {
    const { device, board } = await aBoardToDragOn();
    const laptop = await world.anotherDeviceOf(device);
    const finger = await holdAt(onCard('To Do', 0));
    await addCard(laptop, { boardId: board.boardId, columnId: board.doingId, title: 'Prices' });
    await screen.findByText('Prices');

    await finger.moveTo(onCard('Doing', 3));
    finger.letGo();

    await expectTitles(laptop, board, 'Doing', ['Copy', 'Menu', 'Prices', 'Logo']);
  });

  test('a drag that the system interrupts moves nothing', async () => {
    const { device, board } = await aBoardToDragOn();
    const finger = await holdAt(onCard('To Do', 0));
    await finger.moveTo(onCard('To Do', 2));
    await waitFor(() => expect(copiesOf('Logo')).toHaveLength(2));

    finger.getInterrupted();

    await waitFor(() => expect(copiesOf('Logo')).toHaveLength(1));
    expect(await titlesIn(device, board, 'To Do')).toEqual(['Logo', 'Fonts', 'Icons']);
  });

  test('an admin moves a column by its header', async () => {
    const { device, board } = await aBoardToDragOn();

    await drag(onHeader('To Do'), onHeader('Doing'));

    await waitFor(async () =>
      expect(await columnNames(device, board)).toEqual(['Doing', 'To Do', 'Done']),
    );
  });

  test('a member cannot lift a column', async () => {
    const { app, board } = await aMembersApp({ toDo: ['Logo'] });
    await show(app, `/board/${board.boardId}`);
    await screen.findByText('Logo');

    const finger = await holdAt(onHeader('To Do'));
    await finger.moveTo(onHeader('Doing'));

    expect(copiesOf('To Do')).toHaveLength(1);
  });

  test('a screen reader moves a card with "Move to…"', async () => {
    const { device, board } = await aBoardToDragOn();

    await fireEvent(screen.getByRole('button', { name: 'Logo' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'move' },
    });
    await press('Done', 'radio');

    await expectTitles(device, board, 'Done', ['Logo']);
  });
});

describe('dropping into a column sorted by due date', () => {
  async function dropLateCardAt(index: number) {
    const opened = await openBoard({
      toDo: [{ title: 'Returns', dueDate: '2027-03-15' }],
      doing: [
        { title: 'Search', dueDate: '2027-03-09' },
        { title: 'Templates', dueDate: '2027-03-12' },
        'Someday',
      ],
      doingSortsBy: 'dueDate',
    });
    await Promise.all([screen.findByText('Returns'), screen.findByText('Someday')]);

    await drag(onCard('To Do', 0), onCard('Doing', index));
    return opened;
  }

  test('at the top warns, and confirming puts the card at its sorted position', async () => {
    const { device, board } = await dropLateCardAt(0);
    await screen.findByText('This column sorts by due date; the card will move to position 3.');

    await press('Move card');

    await expectTitles(device, board, 'Doing', ['Search', 'Templates', 'Returns', 'Someday']);
  });

  test('and cancelling the warning leaves the card where it was', async () => {
    const { device, board } = await dropLateCardAt(0);

    await press('Cancel');

    expect(await titlesIn(device, board, 'To Do')).toEqual(['Returns']);
  });

  test('at its sorted position needs no confirming', async () => {
    const { device, board } = await dropLateCardAt(2);

    await expectTitles(device, board, 'Doing', ['Search', 'Templates', 'Returns', 'Someday']);
  });
});

describe('adding cards', () => {
  async function typeCard(title: string) {
    await fillIn('Card title', title);
    await fireEvent(screen.getByLabelText('Card title'), 'submitEditing');
  }

  async function startAdding() {
    const opened = await openBoard({});
    await fireEvent.press((await inColumn('To Do')).getByRole('button', { name: 'Add card' }));
    return opened;
  }

  test('the field stays open for the next card', async () => {
    const { device, board } = await startAdding();

    await typeCard('Logo');
    await typeCard('Fonts');

    await expectTitles(device, board, 'To Do', ['Logo', 'Fonts']);
  });

  test('a title that is too long gets a message, and stays as typed', async () => {
    await startAdding();

    await typeCard('x'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters');
    expect(screen.getByLabelText('Card title')).toHaveDisplayValue('x'.repeat(201));
  });
});

describe('shelves and filters', () => {
  const CARDS = { toDo: [{ title: 'Logo', dueDate: '2027-03-12', tags: ['Design'] }, 'Fonts'] };

  test("tomorrow's card is on Today from the user's midnight", async () => {
    await openBoard(CARDS);
    await screen.findByRole('button', { name: 'Tomorrow, 1 card due' });

    // It is then 23:00 in UTC, and midnight in Berlin.
    await world.advance(14 * HOUR_MS);

    expect(await screen.findByRole('button', { name: 'Today, 1 card due' })).toBeVisible();
  });

  test('ticking a card on a shelf moves it to the done column', async () => {
    const { device, board } = await openBoard(CARDS);

    await press('Next 7 days, 1 card due');
    await press('Complete Logo', 'checkbox');

    await expectTitles(device, board, 'Done', ['Logo']);
  });

  test('a tag filter hides the other cards', async () => {
    await openBoard(CARDS);
    await screen.findByText('Fonts');

    await press('Filter cards');
    await press('Design', 'checkbox');
    await press('Show cards');

    await waitFor(() => expect(screen.queryByText('Fonts')).toBeNull());
    expect(screen.getByText('Logo')).toBeOnTheScreen();
  });
});

describe('a board of 10,000 cards', () => {
  const mountedCards = () => screen.queryAllByText(/^(Logo|Card \d+)$/, HIDDEN_TOO);

  async function aHugeBoard() {
    let subtaskId;
    const opened = await openBoard({ toDo: ['Logo'] }, async (device, board) => {
      subtaskId = await addSubtask(device, board.ids.Logo, 'Sketch');
      await device.sync.now();
      await fillBoard(device, board, 9999);
    });

    // Lists mount their cards over several frames.
    await screen.findByText('Card 1');
    await waitFor(async () => {
      const redrawn = watchRedraws();
      for (let frame = 0; frame < 20; frame++) await nextFrame();
      expect(redrawn().length).toBe(0);
    });
    return { ...opened, subtaskId };
  }

  /** Each render hands an element new props, so old props mean that it has not been redrawn. */
  function watchRedraws() {
    const inColumns = () =>
      screen.getAllByLabelText(/ column$/).flatMap((column) => column.queryAll(() => true));
    const propsBefore = new Set(inColumns().map((element) => element.props));
    return () => inColumns().filter((element) => !propsBefore.has(element.props));
  }

  const titlesAmong = (elements) =>
    mountedCards()
      .filter((title) => elements.includes(title))
      .map((title) => title.props.children);

  test('mounts fewer than 150 of them', async () => {
    await aHugeBoard();

    expect(mountedCards().length).toBeGreaterThan(10);
    expect(mountedCards().length).toBeLessThan(150);
  });

  test('redraws one card for a tick', async () => {
    const { device, subtaskId } = await aHugeBoard();
    const redrawn = watchRedraws();

    await tickSubtask(device, subtaskId, true);
    await screen.findByText('1/1');

    expect(titlesAmong(redrawn())).toEqual(['Logo']);
  });

  test('redraws nothing in any column while a finger drags a card', async () => {
    await aHugeBoard();
    const redrawn = watchRedraws();

    const finger = await holdAt(onCard('To Do', 0));
    for (const index of [1, 2, 3, 4]) await finger.moveTo(onCard('To Do', index));
    await finger.moveTo(onCard('Doing', 2));

    await waitFor(() => expect(copiesOf('Logo')).toHaveLength(2));
    expect(redrawn().length).toBe(0);
  });
});
