import { describe, expect, test } from 'vitest';

import {
  addEntry,
  createClient,
  deleteEntry,
  editEntry,
  editProject,
  exportTimesheet,
  pastImports,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { accountOf, rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { aTogglReport, importText, onDays } from './import-files.ts';

const world = await worldForFile();

const importRows = (device, rows, settings?) => importText(device, aTogglReport(rows), settings);
const THREE_CHUNKS = Array(1200).fill({});

describe('importing time', () => {
  test('an entry reaches the person’s other devices as their own', async () => {
    const phone = await world.aDevice();

    await importRows(phone, [{}]);

    expect(await rowsOf(await world.anotherDeviceOf(phone), 'sessions')).toMatchObject([
      {
        userId: accountOf(phone).userId,
        task: 'Layout',
        start: '2027-03-01T09:00:00.000Z',
        durationSec: 3600,
        source: 'import',
      },
    ]);
  });

  test('another person’s entry keeps their name', async () => {
    const device = await world.aDevice();

    await importRows(device, [{ User: 'Theo Brandt' }]);

    const [{ userId }] = await rowsOf(device, 'sessions');
    expect(await rowsOf(device, 'people')).toMatchObject([{ userId, displayName: 'Theo Brandt' }]);
  });

  test('a teammate whose address is in the file is sent none of it', async () => {
    const owner = await world.aDevice();
    const theo = await world.aTeammate(owner, (await aBoardWithCard(owner)).boardId);

    await importRows(owner, [{ User: 'Theo', Email: accountOf(theo).email }]);

    await theo.sync.now();
    expect(await rowsOf(theo, 'sessions')).toEqual([]);
  });

  test('a new client gets the file’s rate and currency', async () => {
    const device = await world.aDevice();

    await importRows(device, [{}]);

    expect(await rowsOf(device, 'clients')).toMatchObject([
      { name: 'Paper Otter', currency: 'USD', defaultRate: '80' },
    ]);
  });

  test.each([
    ['USD', '80'],
    ['EUR', null],
  ])('under a known client in %s, a new project’s rate is %s', async (currency, hourlyRate) => {
    const device = await world.aDevice();
    const clientId = await createClient(device, {
      name: 'PAPER OTTER',
      currency,
      defaultRate: '95',
    });

    await importRows(device, [{}]);

    expect(await rowsOf(device, 'project_terms')).toMatchObject([{ clientId, hourlyRate }]);
  });

  test('projects of one name under different clients stay apart', async () => {
    const device = await world.aDevice();
    await importRows(device, [{}]);

    await importRows(device, [{ Client: 'Tin Heron' }, { Client: '' }]);

    expect(await rowsOf(device, 'projects')).toHaveLength(3);
  });
});

describe('importing again', () => {
  test('two identical rows are two entries, and the same file again adds none', async () => {
    const device = await world.aDevice();
    await importRows(device, [{}, {}]);

    await importRows(device, [{}, {}]);

    expect(await rowsOf(device, 'sessions')).toHaveLength(2);
  });

  test('the file re-saved, and with other answers, adds nothing', async () => {
    const device = await world.aDevice();
    await importRows(device, [{ 'Start time': '10:00:41' }]);
    const resaved = aTogglReport([{ 'Start date': '01.03.2027', 'Start time': '10:00' }]);

    const outcome = await importText(device, resaved.replaceAll(',', ';').toUpperCase(), {
      timeZone: 'Asia/Tokyo',
      ownIdentity: null,
    });

    expect(outcome).toMatchObject({ addedCount: 0, skippedCount: 1 });
  });

  test('an overlapping export adds only its new entries, though one was reworded', async () => {
    const device = await world.aDevice();
    await importRows(device, onDays(1, 2));

    const outcome = await importRows(device, [{ Description: 'Page layout' }, ...onDays(2, 3)]);

    expect(outcome).toMatchObject({ addedCount: 1, skippedCount: 2 });
  });

  test('entries that were edited or deleted here do not come back', async () => {
    const device = await world.aDevice();
    await importRows(device, onDays(1, 2));
    const [first, second] = await rowsOf(device, 'sessions');
    await editEntry(device, first.id, { durationSec: 600 });
    await deleteEntry(device, second.id);

    await importRows(device, onDays(1, 2));

    expect(await rowsOf(device, 'sessions')).toMatchObject([{ durationSec: 600 }]);
  });

  test('a project that was renamed here still gets its entries', async () => {
    const device = await world.aDevice();
    await importRows(device, onDays(1));
    const [{ id: projectId }] = await rowsOf(device, 'projects');
    await editProject(device, projectId, { name: 'Spring catalogue' });

    await importRows(device, onDays(2));

    expect(await rowsOf(device, 'sessions')).toMatchObject([{ projectId }, { projectId }]);
  });

  test('the business’s own CSV adds nothing, of the owner’s time or a teammate’s', async () => {
    const owner = await world.aDevice();
    const { boardId, projectId } = await aBoardWithCard(owner);
    const theo = await world.aTeammate(owner, boardId);
    for (const device of [theo, owner]) {
      const start = '2027-03-01T09:00:07.250Z';
      await addEntry(device, { projectId, task: '=1+1', start, durationSec: 1499 });
      await device.sync.now();
    }
    const range = { from: '2027-03-01', to: '2027-03-07' };
    const { content } = await exportTimesheet(owner, { range, timeZone: 'Europe/Berlin' });

    expect(await importText(owner, content)).toMatchObject({ addedCount: 0, skippedCount: 2 });
  });

  test.each(['00:30', '01:30'])(
    'our own CSV does not double time from %s UTC, in the hour that comes twice',
    async (time) => {
      const device = await world.aDevice();
      const { projectId } = await aBoardWithCard(device);
      const start = `2026-10-25T${time}:00.000Z`;
      await addEntry(device, { projectId, task: 'Release', start, durationSec: 1200 });
      const range = { from: '2026-10-25', to: '2026-10-25' };
      const { content } = await exportTimesheet(device, { range, timeZone: 'Europe/Berlin' });

      expect(await importText(device, content, { ownIdentity: null })).toMatchObject({
        addedCount: 0,
        skippedCount: 1,
      });
    },
  );

  test('an import that adds nothing is not listed', async () => {
    const device = await world.aDevice();
    await importRows(device, [{}]);

    await importRows(device, [{}]);

    expect(await device.read(pastImports())).toHaveLength(1);
  });
});

describe('a long import', () => {
  test('it reports its progress after each chunk', async () => {
    const percents = [];
    const onProgress = (fraction) => percents.push(Math.round(fraction * 100));

    await importRows(await world.aDevice(), THREE_CHUNKS, { onProgress });

    expect(percents).toEqual([42, 83, 100]);
  });

  test('a change made meanwhile reaches the server before the last chunk', async () => {
    const device = await world.aDevice();
    let change;
    const onProgress = () => (change ??= createClient(device, { name: 'Tin Heron' }));

    await importRows(device, THREE_CHUNKS, { onProgress });

    const paths = device.adapters.network.requests.map(({ path }) => path);
    expect(paths.slice(0, paths.lastIndexOf('/api/imports/entries'))).toContain('/api/sync/push');
  });

  test('run again after a crash, it ends as one whole import', async () => {
    const crashed = await world.aDevice();
    crashed.adapters.network.loseNextReply('/api/imports/entries');
    await expect(importRows(crashed, THREE_CHUNKS)).rejects.toThrow(/needs a connection/);
    const device = await world.restart(crashed);

    await importRows(device, THREE_CHUNKS);

    expect(await device.read(pastImports())).toMatchObject([
      { addedCount: 1200, isFinished: true },
    ]);
    expect(await rowsOf(device, 'sessions')).toHaveLength(1200);
  });

  test('stopping it keeps what has arrived, as an unfinished import', async () => {
    const device = await world.aDevice();
    const stop = new AbortController();

    await importRows(device, THREE_CHUNKS, { signal: stop.signal, onProgress: () => stop.abort() });

    expect(await device.read(pastImports())).toMatchObject([
      { addedCount: 500, isFinished: false },
    ]);
  });

  test('long notes are sent in requests that the server accepts', async () => {
    const rows = Array(60).fill({ Description: '語'.repeat(19_000) });

    expect(await importRows(await world.aDevice(), rows)).toMatchObject({ addedCount: 60 });
  });
});
