import { personRateId } from '@focus/domain';
import { minutes } from '@focus/server/test/test-clock';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  billableAmounts,
  billClient,
  create,
  createDraft,
  draftById,
  editClient,
  editDraft,
  readyToBill,
  refusedChanges,
  rewordTask,
  saveManualLine,
  setDraftClient,
  setDraftPeriod,
  setTaskLeftOut,
  update,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { accountOf, goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { aBusiness, aDraft, anInvoice, anItem, issue, logTime } from './builders.ts';

const { aDevice, anotherDeviceOf, aTeammate, advance } = await worldForFile();

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

async function aTeammateAt(hourlyRate: string, { device, workspaceId, projectId, boardId }) {
  const teammate = await aTeammate(device, boardId);
  const { userId } = accountOf(teammate);
  const id = personRateId(projectId, userId);

  await device.change('Set rate', [
    create('person_rates', { id, workspaceId, projectId, userId, hourlyRate }),
  ]);
  return teammate;
}

describe('Ready to bill', () => {
  test('shows each client’s unbilled time and amount', async () => {
    const { device } = await aDraft(await aDevice());

    const { clients } = await device.read(readyToBill());

    expect(clients).toMatchObject([
      { name: 'Paper Otter Books', hours: '2.50', rate: '80', amount: '200.00' },
    ]);
  });

  test('keeps currencies apart', async () => {
    const { device } = await aDraft(await aDevice());
    await aDraft(device, { name: 'Tsuru', currency: 'JPY', defaultRate: '9000' });

    expect((await device.read(readyToBill())).totals).toEqual([
      { currency: 'EUR', amount: '200.00' },
      { currency: 'JPY', amount: '22500' },
    ]);
  });

  test('lists billable time with no client apart', async () => {
    const device = await aDevice();
    await logTime({ device, ...(await aBoardWithCard(device)) });

    expect(await device.read(readyToBill())).toMatchObject({
      clients: [],
      noClient: { hours: '2.50', projects: [{ name: 'Storefront' }] },
    });
  });

  test.each([0, 6, 15])(
    'comes to what the server then bills, in steps of %i minutes',
    async (incrementMin) => {
      const business = await aBusiness(await aDevice(), { incrementMin, defaultRate: '64.07' });
      const { device } = business;
      const team = [
        device,
        await aTeammateAt('64.070', business),
        await aTeammateAt('99.99', business),
      ];
      const entry = fc.record({
        person: fc.nat(2),
        cardId: fc.constantFrom(business.cardId, null, null),
        task: fc.constantFrom('Call', 'Mail', 'Review', 'Workshop'),
        durationSec: fc.integer({ min: 1, max: 20_000 }),
      });
      for (const { person, ...fields } of await fc.sample(entry, {
        seed: incrementMin,
        numRuns: 30,
      })) {
        await logTime({ ...business, device: team[person] }, fields);
      }
      await syncAll(...team);
      const [ready] = (await device.read(readyToBill())).clients;

      const invoice = await issue(device, await billClient(device, business.clientId));

      expect(ready).toMatchObject({ hours: invoice.hours, amount: invoice.subtotal });
    },
  );
});

describe('unbilled time', () => {
  async function aDraftBesideOtherTime() {
    const business = await aDraft(await aDevice());
    const { device } = business;
    const [session] = await rowsOf(device, 'sessions');

    await logTime(business, { isBillable: false });
    await device.change('Add time', [
      create('sessions', { ...session, id: device.newId(), isBilledElsewhere: true }),
    ]);
    return business;
  }

  test('is neither non-billable nor billed elsewhere', async () => {
    const { device } = await aDraftBesideOtherTime();

    expect((await device.read(readyToBill())).hours).toBe('2.50');
  });

  test('is all that an invoice bills', async () => {
    const { device, draftId } = await aDraftBesideOtherTime();

    expect((await issue(device, draftId)).hours).toBe('2.50');
  });

  test('is all that a new rate reprices', async () => {
    const business = await anInvoice(await aDevice());
    await logTime(business, { durationSec: 3600 });

    await editClient(business.device, business.clientId, { defaultRate: '100' });

    const filter = { range: MARCH, timeZone: 'Europe/Berlin' };
    expect(await business.device.read(billableAmounts(filter))).toEqual([
      { currency: 'EUR', amount: '300.00' },
    ]);
  });
});

describe('a draft', () => {
  test('covers the days of the unbilled time, in the workspace’s time zone', async () => {
    const business = await aDraft(await aDevice());
    const { device, clientId } = business;
    await logTime(business, { start: '2027-03-05T23:30:00.000Z' });

    const { draft } = await device.read(draftById(await billClient(device, clientId)));

    expect(draft).toMatchObject({ periodFrom: '2027-03-02', periodTo: '2027-03-06' });
  });

  test('is opened again by billing the same time twice', async () => {
    const { device, clientId, draftId } = await aDraft(await aDevice());

    expect(await billClient(device, clientId)).toBe(draftId);
  });

  test('takes in time that is logged later within its period', async () => {
    const business = await aDraft(await aDevice());

    await logTime(business, { durationSec: 1800 });

    expect((await business.device.read(draftById(business.draftId))).priced.total).toBe('240.00');
  });

  test('tells of unbilled time from before its period', async () => {
    const business = await aDraft(await aDevice());

    await logTime(business, { start: '2027-02-10T09:00:00.000Z', durationSec: 1800 });

    const { earlier } = await business.device.read(draftById(business.draftId));
    expect(earlier).toEqual({ firstDay: '2027-02-10', durationSec: 1800 });
  });

  test('takes the tax of its new client', async () => {
    const { device, draftId } = await aDraft(await aDevice(), { taxPct: '20' });
    const abroad = await aBusiness(device, { taxKind: 'reverseCharge' });

    await setDraftClient(device, draftId, abroad.clientId);

    expect((await device.read(draftById(draftId))).draft.taxKind).toBe('reverseCharge');
  });

  test('keeps the wording of a refused manual line readable', async () => {
    const { device, draftId } = await aDraft(await aDevice());
    const toUnknownClient = { clientId: device.newId(), manualLines: [anItem(device)] };

    await device.change('Edit invoice lines', [update('drafts', draftId, toUnknownClient)]);
    await device.sync.now();

    expect(await device.read(refusedChanges())).toMatchObject([{ typedTexts: ['Typeface'] }]);
  });

  test('leaves a left-out task ready to bill once it is issued', async () => {
    const business = await aDraft(await aDevice());
    const { device, draftId, projectId } = business;
    await logTime(business, { cardId: null, task: 'Call', durationSec: 1800 });
    await setTaskLeftOut(device, draftId, `${projectId}:Call`, true);

    await issue(device, draftId);

    expect((await device.read(readyToBill())).clients).toMatchObject([{ amount: '40.00' }]);
  });

  test('has an hour across midnight on the day when it began, and so bills it once', async () => {
    const business = await aBusiness(await aDevice());
    const { device, clientId } = business;
    await logTime(business, { start: '2027-01-31T22:30:00.000Z', durationSec: 3600 });
    const hoursIn = async (period) => {
      const draftId = await createDraft(device, clientId);
      await setDraftPeriod(device, draftId, period);
      return (await device.read(draftById(draftId))).priced.hours;
    };

    const january = await hoursIn({ from: '2027-01-01', to: '2027-01-31' });
    const february = await hoursIn({ from: '2027-02-01', to: '2027-02-28' });

    expect([january, february]).toEqual(['1.00', '0.00']);
  });
});

describe('a draft that two devices edit apart', () => {
  /** Resolves to the draft's prices once both have synced. The phone's edits arrive last. */
  async function editedApart(edit) {
    const business = await aDraft(await aDevice());
    const { device: phone, draftId } = business;
    await logTime(business, { cardId: null, task: 'Call', start: '2027-03-02T14:00:00.000Z' });
    await goOffline(phone);
    const tablet = await anotherDeviceOf(phone);
    const { lines } = (await phone.read(draftById(draftId))).priced;

    await edit({ phone, tablet, draftId, taskKeys: lines.map((line) => line.source) });
    await syncAll(tablet);
    await goOnline(phone);
    await syncAll(phone, tablet);
    return (await tablet.read(draftById(draftId))).priced;
  }

  test('keeps one’s wording and the other’s tax', async () => {
    const priced = await editedApart(async ({ phone, tablet, draftId, taskKeys }) => {
      await rewordTask(phone, draftId, taskKeys[0], 'Payment pages');
      await editDraft(tablet, draftId, { taxPct: '10' });
    });

    expect(priced).toMatchObject({
      total: '440.00',
      lines: [{ description: 'Payment pages' }, {}],
    });
  });

  test('bills the manual line that each added', async () => {
    const priced = await editedApart(async ({ phone, tablet, draftId }) => {
      await saveManualLine(phone, draftId, { ...anItem(phone), rate: '120' });
      await saveManualLine(tablet, draftId, { ...anItem(tablet), rate: '35' });
    });

    expect(priced.total).toBe('555.00');
  });

  test('keeps each one’s wording of a different task', async () => {
    const { lines } = await editedApart(async ({ phone, tablet, draftId, taskKeys }) => {
      await rewordTask(phone, draftId, taskKeys[0], 'Payment pages');
      await rewordTask(tablet, draftId, taskKeys[1], 'Planning');
    });

    expect(lines.map((line) => line.description)).toEqual(['Payment pages', 'Planning']);
  });

  test('keeps the later wording of the same task', async () => {
    const { lines } = await editedApart(async ({ phone, tablet, draftId, taskKeys }) => {
      await rewordTask(phone, draftId, taskKeys[0], 'Earlier');
      await advance(minutes(1));
      await rewordTask(tablet, draftId, taskKeys[0], 'Later');
    });

    expect(lines[0].description).toBe('Later');
  });
});
