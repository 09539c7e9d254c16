import { describe, expect, test } from 'vitest';

import {
  createClient,
  exportTimesheet,
  setProjectClient,
  timesheetDays,
  timesheetTotals,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { accountOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { anEntry, THIS_WEEK } from './builders.ts';

const { aDevice, aTeammate } = await worldForFile();

async function aFreelancer() {
  const device = await aDevice();
  return { device, board: await aBoardWithCard(device) };
}

async function listed(device, filter = {}, count = 100) {
  const { days } = await device.read(timesheetDays({ ...THIS_WEEK, ...filter }, count));
  return days.flatMap((day) => day.tasks).flatMap((task) => task.entries);
}
const tasksListed = async (device, filter?) =>
  (await listed(device, filter)).map(({ task }) => task);

describe('days and totals', () => {
  test('a range holds whole days of the viewer’s time zone, across a change of the clocks', async () => {
    const { device, board } = await aFreelancer();
    await anEntry(device, board, { task: '1 March 23:30', start: '2026-03-02T07:30:00.000Z' });
    await anEntry(device, board, { task: '2 March 00:10', start: '2026-03-02T08:10:00.000Z' });
    await anEntry(device, board, { task: '8 March 23:30', start: '2026-03-09T06:30:00.000Z' });
    await anEntry(device, board, { task: '9 March 00:10', start: '2026-03-09T07:10:00.000Z' });

    const range = { from: '2026-03-02', to: '2026-03-08' };
    const tasks = await tasksListed(device, { range, timeZone: 'America/Los_Angeles' });

    expect(tasks).toEqual(['8 March 23:30', '2 March 00:10']);
  });

  test('an entry across the end of a month counts once, in the month that it starts in', async () => {
    const { device, board } = await aFreelancer();
    await anEntry(device, board, { start: '2027-01-31T22:30:00.000Z' });
    const totalSecOf = async (from, to) =>
      (await device.read(timesheetTotals({ ...THIS_WEEK, range: { from, to } }))).totalSec;

    expect(await totalSecOf('2027-01-01', '2027-01-31')).toBe(3600);
    expect(await totalSecOf('2027-02-01', '2027-02-28')).toBe(0);
  });

  test('totals are by project, the largest first', async () => {
    const { device, board } = await aFreelancer();
    const brand = await aBoardWithCard(device, { name: 'Brand' });
    await anEntry(device, board, { durationSec: 600 });
    await anEntry(device, brand, { durationSec: 900 });
    await anEntry(device, brand, { durationSec: 300, isBillable: false });

    expect(await device.read(timesheetTotals(THIS_WEEK))).toMatchObject({
      totalSec: 1800,
      billableSec: 1500,
      projects: [
        { projectName: 'Brand', totalSec: 1200 },
        { projectName: 'Storefront', totalSec: 600 },
      ],
    });
  });

  test('a page ends on a whole day, so that the day’s total is right', async () => {
    const { device, board } = await aFreelancer();
    for (const hour of ['11T07', '10T09', '10T07', '09T07']) {
      await anEntry(device, board, { start: `2027-03-${hour}:00:00.000Z` });
    }

    expect(await device.read(timesheetDays(THIS_WEEK, 2))).toMatchObject({
      mayHaveMore: true,
      days: [
        { day: '2027-03-11', totalSec: 3600 },
        { day: '2027-03-10', totalSec: 7200 },
      ],
    });
  });
});

describe('overlaps', () => {
  const marks = async (device, filter?) =>
    (await listed(device, filter)).map((entry) => entry.hasOverlap);

  test('two entries that share a minute are both marked', async () => {
    const { device, board } = await aFreelancer();
    await anEntry(device, board);
    await anEntry(device, board, { start: '2027-03-11T07:59:00.000Z' });

    expect(await marks(device)).toEqual([true, true]);
  });

  test('an entry that starts in the minute in which another ends is not marked', async () => {
    const { device, board } = await aFreelancer();
    await anEntry(device, board, { durationSec: 3640 });
    await anEntry(device, board, { start: '2027-03-11T08:00:00.000Z' });

    expect(await marks(device)).toEqual([false, false]);
  });

  test('a long entry from before the range marks what it reaches', async () => {
    const { device, board } = await aFreelancer();
    await anEntry(device, board, { start: '2027-03-01T07:00:00.000Z', durationSec: 900_000 });
    await anEntry(device, board);

    expect(await marks(device)).toEqual([true]);
  });

  test('two people’s entries at the same time are not marked', async () => {
    const { device, board } = await aFreelancer();
    const theo = await aTeammate(device, board.boardId);
    await anEntry(device, board);
    await anEntry(theo, board);
    await syncAll(theo, device);

    expect(await marks(device)).toEqual([false, false]);
  });
});

describe('filters', () => {
  async function anAgency() {
    const { device, board } = await aFreelancer();
    const brand = await aBoardWithCard(device, { name: 'Brand' });
    const clientId = await createClient(device, { name: 'Moonmoth', currency: 'EUR' });
    await setProjectClient(device, brand.projectId, clientId);

    const theo = await aTeammate(device, board.boardId);
    await anEntry(device, brand, { task: 'Logo', durationSec: 2400 });
    await anEntry(theo, board, {
      task: 'Admin',
      start: '2027-03-10T22:30:00.000Z',
      isBillable: false,
    });
    await syncAll(theo, device);
    return { owner: device, theo, brand, clientId };
  }

  test('a member sees only their own time', async () => {
    const { theo } = await anAgency();

    expect(await tasksListed(theo)).toEqual(['Admin']);
  });

  test.each([
    ['project', ({ brand }) => ({ projectId: brand.projectId }), ['Logo']],
    ['client', ({ clientId }) => ({ clientId }), ['Logo']],
    ['person', ({ theo }) => ({ userId: accountOf(theo).userId }), ['Admin']],
    ['unbilled time', () => ({ billedState: 'unbilled' }), ['Logo']],
    ['time that is not billable', () => ({ billedState: 'notBillable' }), ['Admin']],
  ])('an owner filters by %s', async (_, filterOf, tasks) => {
    const agency = await anAgency();

    expect(await tasksListed(agency.owner, filterOf(agency))).toEqual(tasks);
  });

  test('the CSV has everyone’s sessions in order, in the viewer’s time zone', async () => {
    const { owner } = await anAgency();

    const { content } = await exportTimesheet(owner, THIS_WEEK);

    expect(content.split('\r\n')).toEqual([
      '\ufeffdate,start,end,duration_hours,task,project,client,user,billed',
      '2027-03-10,23:30:00,00:30:00,1.0000,Admin,Storefront,,Theo,no',
      '2027-03-11,08:00:00,08:40:00,0.6667,Logo,Brand,Moonmoth,Mara,no',
      '',
    ]);
  });
});

test('the CSV of a long range has each day once', async () => {
  const { device, board } = await aFreelancer();
  for (const day of ['01', '07', '08', '16', '17']) {
    await anEntry(device, board, { start: `2027-02-${day}T07:00:00.000Z` });
  }

  const range = { from: '2027-02-01', to: '2027-02-16' };
  const { content } = await exportTimesheet(device, { ...THIS_WEEK, range });

  expect(content.match(/^2027-02-\d\d/gm)).toEqual([
    '2027-02-01',
    '2027-02-07',
    '2027-02-08',
    '2027-02-16',
  ]);
});

test('a long export reports its progress week by week', async () => {
  const range = { from: '2027-02-01', to: '2027-02-28' };
  const percents = [];

  await exportTimesheet(await aDevice(), { ...THIS_WEEK, range }, (one) => percents.push(one));

  expect(percents).toEqual([25, 50, 75, 100]);
});
