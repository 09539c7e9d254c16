import { aTogglReport, aTrelloBoard, importText } from '@focus/client/test/imports/import-files';
import { accountOf, goOffline, goOnline, rowsOf } from '@focus/client/test/test-device';
import { screen } from '@testing-library/react-native';

import { aSignedInApp, show } from '../test-app';
import { press } from '../user';
import { importStandIns } from './stand-ins';

async function chooseFile(text: string) {
  const app = await aSignedInApp({ imports: importStandIns({ name: 'export.csv', text }) });
  await show(app, '/more/import');
  await press('Choose a file');
  return app.device;
}

const heading = (name: string) => screen.findByRole('heading', { name });

describe('a time export', () => {
  test('what it holds is shown before anything is written', async () => {
    const device = await chooseFile(aTogglReport([{}, {}, { Duration: 'soon' }]));

    expect(await heading('2h 00m')).toBeVisible();
    expect(screen.getByText('2 entries · 1 Mar 2027')).toBeVisible();
    expect(await screen.findByText('Catalogue')).toBeVisible();
    expect(screen.getByText('Row 4')).toBeVisible();
    expect(screen.getByText(/“soon” is not a duration/)).toBeVisible();
    expect(await rowsOf(device, 'imports')).toEqual([]);
  });

  test('it is not imported until the user has said what was billed', async () => {
    await chooseFile(aTogglReport([{}]));

    await press('Import 1 entry');

    expect(await screen.findByRole('alert', { name: 'Say what was billed' })).toBeVisible();
  });

  test('the answers decide whose the time is and whether it was billed', async () => {
    const device = await chooseFile(aTogglReport([{}, { User: 'Theo Brandt', Description: 'QA' }]));
    await press(/^Already billed/);
    await press('All of it');
    await press(/^Your name in the file/);
    await press('Theo Brandt', 'radio');

    await press('Import 2 entries');

    await heading('Imported 2 entries');
    const { userId } = accountOf(device);
    expect(await rowsOf(device, 'sessions')).toContainEqual(
      expect.objectContaining({ task: 'QA', userId, isBilledElsewhere: true }),
    );
  });

  test('dates that can be read in two ways are asked about', async () => {
    await chooseFile(aTogglReport([{ 'Start date': '03/04/2026' }]));
    await heading('Which day is 03/04/2026?');

    await press(/3 Apr 2026/);

    expect(await screen.findByText('1 entry · 3 Apr 2026')).toBeVisible();
  });

  test('unknown headers are matched by the user', async () => {
    await chooseFile('Datum;Stunden\n18.03.2026;1,5');
    await press('Date');
    await press(/^Datum/, 'radio');
    await press('Hours');
    await press(/^Stunden/, 'radio');

    await press('Continue');

    expect(await heading('1h 30m')).toBeVisible();
  });

  test('an import that fails offline can be tried again with its answers', async () => {
    const device = await chooseFile(aTogglReport([{}]));
    await press(/^Already billed/);
    await press('None of it');
    await goOffline(device);
    await press('Import 1 entry');
    await screen.findByText(/needs a connection to the server/);
    await goOnline(device);

    await press('Import 1 entry');

    expect(await heading('Imported 1 entry')).toBeVisible();
  });
});

test('a summary report gets a message that says which export to choose', async () => {
  await chooseFile('Project,Client,Duration\nCatalogue,Paper Otter,12:30:00');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Export the detailed report/);
});

test('a Trello board says how many archived cards are left out, and is imported', async () => {
  await chooseFile(aTrelloBoard());
  await screen.findByText('1 archived card');

  await press('Import board');

  expect(await heading('Imported 1 card')).toBeVisible();
});

test('a past import is undone after a question', async () => {
  const app = await aSignedInApp();
  await importText(app.device, aTogglReport([{}]));
  await show(app, '/more/import');
  await press('Undo export.csv');

  await press('Undo import');

  await screen.findByText('Import undone');
  expect(await rowsOf(app.device, 'sessions')).toEqual([]);
});
