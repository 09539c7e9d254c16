import { editEntry, entryById } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { goOffline, rowsOf } from '@focus/client/test/test-device';
import { anEntry, billTime } from '@focus/client/test/time/builders';
import { render, screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp, show } from '../test-app';
import { fillIn, press } from '../user';
import { ProjectBars } from '../../src/features/time/project-bars';

async function aWeekOnTwoProjects() {
  const app = await aSignedInApp();
  const storefront = await aBoardWithCard(app.device);
  const brand = await aBoardWithCard(app.device, { name: 'Brand', title: 'Logo' });

  const entryId = await anEntry(app.device, storefront, {
    boardId: storefront.boardId,
    cardId: storefront.cardId,
  });
  await anEntry(app.device, brand, {
    task: 'Logo',
    start: '2027-03-10T13:00:00.000Z',
    durationSec: 1500,
  });
  return { app, storefront, entryId };
}

const findTotal = (name: string) => screen.findByRole('heading', { name });

describe('the timesheet', () => {
  test('exporting the week shares a CSV with the header and one row for each session, offline too', async () => {
    const { app } = await aWeekOnTwoProjects();
    await goOffline(app.device);
    await show(app, '/time');

    await press('Export CSV');

    await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
    expect(app.sharedFiles[0].content.trimEnd().split('\r\n')).toEqual([
      '\ufeffdate,start,end,duration_hours,task,project,client,user,billed',
      '2027-03-10,14:00:00,14:25:00,0.4167,Logo,Brand,,Mara,no',
      '2027-03-11,08:00:00,09:00:00,1.0000,Checkout flow,Storefront,,Mara,no',
    ]);
  });

  test('the chart has a text alternative', async () => {
    await show((await aWeekOnTwoProjects()).app, '/time');

    const name = 'Time by project: Storefront, 1h 00m; Brand, 25m';
    expect(await screen.findByRole('img', { name })).toBeVisible();
  });

  test('the chart draws a bar for each project', async () => {
    const projects = [
      { totalSec: 3600, color: 0 },
      { totalSec: 1500, color: 1 },
    ];

    await render(<ProjectBars projects={projects} width={150} rowHeight={32} />);

    const bars = () => screen.container.queryAll((node) => node.type === 'RNSVGPath');
    await waitFor(() => expect(bars()).toHaveLength(2));
  });

  test('a custom range shows its own time', async () => {
    await show((await aWeekOnTwoProjects()).app, '/time');

    await press('Custom', 'radio');
    await press('Yesterday');

    expect(await findTotal('25m')).toBeVisible();
  });

  test('a filter narrows the total to one project', async () => {
    await show((await aWeekOnTwoProjects()).app, '/time');

    await press('Filter');
    await press('Project: All');
    await press('Brand', 'radio');
    await press('Done');

    expect(await findTotal('25m')).toBeVisible();
  });

  test('a task’s sessions of one day unfold, with their overlap marked', async () => {
    const { app, storefront } = await aWeekOnTwoProjects();
    await anEntry(app.device, storefront, { start: '2027-03-11T07:30:00.000Z' });
    await show(app, '/time');

    await press(/2 sessions/);

    expect(await screen.findByRole('button', { name: /08:30–09:30.*Overlaps/ })).toBeVisible();
  });
});

describe('an entry', () => {
  test('is added to a card with a typed duration', async () => {
    const app = await aSignedInApp();
    const { cardId, projectId } = await aBoardWithCard(app.device);
    await show(app, '/time');

    await press('Add time by hand');
    await press('Card: None');
    await press(/Checkout flow/);
    await fillIn('Start', '8.15');
    await fillIn('Duration', '1,5');
    await press('Save');

    await findTotal('1h 30m');
    expect(await rowsOf(app.device, 'sessions')).toMatchObject([
      {
        cardId,
        projectId,
        task: 'Checkout flow',
        start: '2027-03-11T07:15:00.000Z',
        durationSec: 5400,
      },
    ]);
  });

  test('with an unclear duration gets a question beside the field', async () => {
    const { app, entryId } = await aWeekOnTwoProjects();
    await show(app, `/entry/${entryId}`);

    await fillIn('Duration', '90');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Minutes or hours? Type 90m or 90h');
  });

  test('takes its duration from a new end', async () => {
    const { app, entryId } = await aWeekOnTwoProjects();
    await show(app, '/time');

    await press(/Checkout flow/);
    await fillIn('End', '10:15');
    await press('Save');

    await findTotal('2h 40m');
    expect((await app.device.read(entryById(entryId))).durationSec).toBe(8100);
  });

  test('keeps a correction that arrives while its note is being typed', async () => {
    const { app, entryId } = await aWeekOnTwoProjects();
    await show(app, `/entry/${entryId}`);
    await fillIn('Note', 'Guest path');
    await editEntry(app.device, entryId, { durationSec: 600 });
    await screen.findByDisplayValue('0:10');

    await press('Save');

    await waitFor(async () =>
      expect(await app.device.read(entryById(entryId))).toMatchObject({
        note: 'Guest path',
        durationSec: 600,
      }),
    );
  });

  test('comes back when its deletion is undone', async () => {
    await show((await aWeekOnTwoProjects()).app, '/time');
    await press(/Checkout flow/);
    await press('Delete');
    await findTotal('25m');

    await press('Undo');

    expect(await findTotal('1h 25m')).toBeVisible();
  });

  test('that is billed is locked, and says why', async () => {
    const { app, storefront, entryId } = await aWeekOnTwoProjects();
    await billTime(app.device, storefront);

    await show(app, `/entry/${entryId}`);

    expect(await screen.findByText(/This time is on an invoice/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('that is billed leads an owner to its invoice', async () => {
    const { app, storefront } = await aWeekOnTwoProjects();
    await billTime(app.device, storefront);
    await show(app, '/time');
    await press(/Checkout flow.*Billed/);

    await press('Open invoice');

    expect(await screen.findByRole('button', { name: 'Record payment' })).toBeVisible();
  });
});
