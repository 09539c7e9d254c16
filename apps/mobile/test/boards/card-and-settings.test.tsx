import {
  addSubtask,
  boardColumns,
  cardById,
  cardSubtasks,
  completeCard,
  editBoard,
  editCard,
  trashCard,
} from '@focus/client';
import { aBoard, anHourOn, titlesIn } from '@focus/client/test/boards/builders';
import { accountOf, rowsOf } from '@focus/client/test/test-device';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp, show } from '../test-app';
import { fillIn, press } from '../user';
import { world } from '../world';
import { goBack } from '../../src/ui/go-back';
import { aMembersApp, dragGrip, inColumn, openBoard } from './on-board';

describe('the Boards list', () => {
  test('shows the role, the members and the progress', async () => {
    const { app, board } = await aMembersApp({ toDo: ['Logo', 'Fonts'] });
    await completeCard(app.device, board.ids.Logo);

    await show(app);

    await screen.findByText('1 of 2 done');
    expect(screen.getByRole('button', { name: /Storefront/ })).toHaveTextContent(
      /Member2 members1 of 2 done/,
    );
  });

  test('creates a board on the chosen project, and opens it', async () => {
    const app = await aSignedInApp();
    const { projectId } = await aBoard(app.device);
    await show(app);

    await press('Create board');
    await fillIn('Board name', 'Launch');
    await press(/^Project/);
    await press('Storefront', 'radio');
    await press('Create');

    await screen.findByRole('heading', { name: 'Launch' });
    expect(await rowsOf(app.device, 'boards')).toMatchObject([{ projectId }, { projectId }]);
  });

  test('leads through search to a card', async () => {
    const app = await aSignedInApp();
    await aBoard(app.device, { toDo: ['Logo', 'Fonts'] });
    await show(app);
    await press('Search');
    await screen.findByText('Logo');

    await fillIn('Search cards', 'FONT');
    await waitFor(() => expect(screen.queryByText('Logo')).toBeNull());
    await press(/Fonts/);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Fonts');
  });
});

describe('a card', () => {
  async function openCard() {
    const { device, board } = await openBoard(
      { toDo: ['Logo', { title: 'Fonts', tags: ['Design'] }] },
      async (own, { ids }) => {
        for (const title of ['Sketch', 'Ink', 'Colour']) await addSubtask(own, ids.Logo, title);
      },
    );
    await press(/^Logo/);
    await screen.findByRole('checkbox', { name: 'Colour' });

    const cardId = board.ids.Logo;
    const subtasks = () => device.read(cardSubtasks(cardId));
    return {
      device,
      board,
      cardId,
      subtasks,
      expectCard: (fields) =>
        waitFor(async () => expect(await device.read(cardById(cardId))).toMatchObject(fields)),
      expectSubtasks: (titles) =>
        waitFor(async () => expect((await subtasks()).map(({ title }) => title)).toEqual(titles)),
    };
  }

  test.each([
    ['priority', /^Priority/, ['Urgent', 'radio'], { priority: 4 }],
    ['due date', /^Due/, ['Tomorrow', 'button'], { dueDate: '2027-03-12' }],
    ['suggested tag', /^Tags/, ['Design', 'checkbox'], { tags: ['Design'] }],
  ])('saves a %s as it is chosen', async (_name, field, choice, saved) => {
    const { expectCard } = await openCard();

    await press(field);
    await press(...choice);

    await expectCard(saved);
  });

  test('takes several assignees', async () => {
    const { device, board, expectCard } = await openCard();
    const theo = await world.aTeammate(device, board.boardId);

    await press(/^Assignees/);
    await press(/mara/i, 'checkbox');
    await press(/theo/i, 'checkbox');

    await expectCard({ assigneeIds: [accountOf(device).userId, accountOf(theo).userId] });
  });

  test('keeps what is being typed when a live update arrives', async () => {
    const { device, cardId } = await openCard();
    const laptop = await world.anotherDeviceOf(device);
    await fillIn('Description', 'Half a thou');

    await editCard(laptop, cardId, { description: 'From the laptop', priority: 3 });

    await screen.findByRole('button', { name: 'Priority: High' });
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Half a thou');
  });

  test('adds a subtask that is half typed on going back', async () => {
    const { expectSubtasks } = await openCard();
    await press('Add subtask');
    await fillIn('New subtask', 'Export');

    goBack();

    await expectSubtasks(['Sketch', 'Ink', 'Colour', 'Export']);
  });

  test('reorders subtasks by a drag', async () => {
    const { subtasks, expectSubtasks } = await openCard();
    const [sketch] = await subtasks();

    dragGrip(sketch.id, 90);

    await expectSubtasks(['Ink', 'Colour', 'Sketch']);
  });

  test('reorders subtasks without a drag', async () => {
    const { expectSubtasks } = await openCard();

    await press('Move or remove Colour');
    await press('Move up');

    await expectSubtasks(['Sketch', 'Colour', 'Ink']);
  });

  test('returns to its place when its deletion is undone', async () => {
    const { device, board } = await openCard();
    await press('Card menu');
    await press('Delete card');

    await press('Undo');

    await waitFor(async () =>
      expect(await titlesIn(device, board, 'To Do')).toEqual(['Logo', 'Fonts']),
    );
  });
});

describe('the Trash', () => {
  async function openTrash() {
    const opened = await openBoard({ toDo: ['Logo'] }, async (device, { ids }) => {
      for (const title of ['Sketch', 'Ink']) await addSubtask(device, ids.Logo, title);
      await trashCard(device, ids.Logo);
    });
    await press('Board menu');
    await press('Trash');
    await screen.findByText('Deleted 11 Mar');
    return opened;
  }

  test('restores a card to the board with its subtasks', async () => {
    await openTrash();

    await press('Restore Logo');
    await press('Go back');

    await fireEvent.press(await (await inColumn('To Do')).findByText('Logo'));
    expect(await screen.findByRole('checkbox', { name: 'Sketch' })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Ink' })).toBeVisible();
  });

  test('deletes a card forever, after asking', async () => {
    const { device } = await openTrash();

    await press('Delete Logo forever');
    await press('Delete forever');

    await screen.findByText('The Trash is empty');
    expect(await rowsOf(device, 'cards')).toEqual([]);
  });
});

describe("a member's Board settings", () => {
  async function openSettings() {
    const { app, board } = await aMembersApp();
    await show(app, `/board/${board.boardId}`);
    await press('Board menu');
    await press('Board settings');
    await screen.findByText('Only a board admin can change these settings.');
    return { device: app.device, board };
  }

  test('have their controls disabled', async () => {
    await openSettings();

    expect(screen.getByLabelText('Board name')).toBeDisabled();
    for (const name of [
      /^Doing/,
      'Add column',
      /^Done column/,
      /^Shelves/,
      /^Project/,
      'Delete board',
    ]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('show a forced update rejected and reverted', async () => {
    const { device, board } = await openSettings();

    await editBoard(device, board.boardId, { name: 'Mine now' });

    await screen.findByText('Not allowed');
    await waitFor(() =>
      expect(screen.getByLabelText('Board name')).toHaveDisplayValue('Storefront'),
    );
  });
});

describe("an admin's Board settings", () => {
  async function openSettings() {
    const app = await aSignedInApp();
    const board = await aBoard(app.device, { toDo: ['Logo'] });
    await show(app, `/board/${board.boardId}/settings`);
    return { device: app.device, board };
  }

  test("set a column's sort rule", async () => {
    const { device, board } = await openSettings();

    await press(/^Doing/);
    await press('Priority', 'radio');

    await screen.findByRole('radio', { name: 'Priority', checked: true });
    expect((await device.read(boardColumns(board.boardId)))[1].sortRule).toBe('priority');
  });

  test('offer to move unbilled time to a newly chosen project', async () => {
    const { device, board } = await openSettings();
    const { projectId } = await aBoard(device, { name: 'Retainer' });
    await anHourOn(device, board.ids.Logo);

    await press(/^Project/);
    await press('Retainer', 'radio');
    await press('Move time');

    await waitFor(async () =>
      expect(await rowsOf(device, 'sessions')).toMatchObject([{ projectId }]),
    );
  });

  test('delete the board, after asking', async () => {
    await openSettings();

    await press('Delete board');
    await press('Delete forever');

    expect(await screen.findByRole('heading', { name: 'Start with a board' })).toBeVisible();
  });
});
