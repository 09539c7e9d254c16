import { addCard, cardById } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { rowsOf } from '@focus/client/test/test-device';
import { anEntry } from '@focus/client/test/time/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp, show } from '../test-app';
import { press } from '../user';

/** "Search" is overdue, "Checkout flow" is due today, and yesterday has an hour. */
async function aMorning() {
  const app = await aSignedInApp();
  const board = await aBoardWithCard(app.device, { title: 'Search', dueDate: '2027-03-09' });
  const { boardId, columnIds, cardId } = board;

  await addCard(app.device, {
    boardId,
    columnId: columnIds[0],
    title: 'Checkout flow',
    dueDate: '2027-03-11',
  });
  await anEntry(app.device, board, { start: '2027-03-10T09:00:00.000Z' });
  return { app, columnIds, cardId, overdueCard: () => app.device.read(cardById(cardId)) };
}

const findStep = (name: string) => screen.findByRole('heading', { name });

describe('Today', () => {
  test('shows overdue cards, today’s cards and yesterday’s time', async () => {
    await show((await aMorning()).app, '/today');

    expect(await screen.findByRole('button', { name: /^Search.*Due 9 Mar/ })).toBeVisible();
    expect(
      await screen.findByRole('button', { name: /^Checkout flow.*Not started/ }),
    ).toBeVisible();
    expect(screen.getAllByText('1h 00m')).toHaveLength(2);
  });

  test('a ticked card leaves the list', async () => {
    await show((await aMorning()).app, '/today');

    await press('Complete Search', 'checkbox');

    expect(await screen.findByText('Good morning, Mara. One card needs you.')).toBeVisible();
  });
});

describe('playing the brief', () => {
  test('walks from the overdue card through today’s to yesterday’s time', async () => {
    await show((await aMorning()).app, '/today');

    await press('Play daily brief');
    await findStep('Search');
    await press('Next');
    await findStep('Checkout flow');
    await press('Next');

    expect(await findStep('1h 00m')).toBeVisible();
    expect(screen.getByText('Step 3 of 3')).toBeVisible();
  });

  test('Done finishes the card and moves on', async () => {
    const { app, columnIds, overdueCard } = await aMorning();
    await show(app, '/brief');

    await press('Done');

    await findStep('Checkout flow');
    expect((await overdueCard()).columnId).toBe(columnIds[2]);
  });

  test('Postpone gives the card a later day and moves on', async () => {
    const { app, overdueCard } = await aMorning();
    await show(app, '/brief');

    await press('Postpone');
    await press('Tomorrow');

    await findStep('Checkout flow');
    expect((await overdueCard()).dueDate).toBe('2027-03-12');
  });

  test('Focus starts the timer on the card', async () => {
    const { app, cardId } = await aMorning();
    await show(app, '/brief');

    await press('Focus');

    await waitFor(async () => expect(await rowsOf(app.device, 'runs')).toMatchObject([{ cardId }]));
  });

  test('a brief that a prompt opened ends on Today', async () => {
    await show(await aSignedInApp(), '/brief');

    await press('Finish brief');

    expect(await screen.findByRole('heading', { name: 'A clear day' })).toBeVisible();
  });
});
