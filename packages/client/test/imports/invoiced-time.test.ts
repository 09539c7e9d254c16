import { expect, test } from 'vitest';

import {
  billClient,
  draftById,
  editBusinessProfile,
  issueDraft,
  pastImports,
  readyToBill,
  undoImport,
  voidInvoice,
} from '../../src/index.ts';
import { rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { aTogglReport, importText, onDays } from './import-files.ts';

const world = await worldForFile();

/** Imports two entries, and puts the billable one on an invoice. */
async function anInvoicedImport() {
  const device = await world.aDevice();
  await importText(device, aTogglReport([{}, { Description: 'Lunch', Billable: 'No' }]));
  const [{ id: importId, workspaceId }] = await device.read(pastImports());

  await editBusinessProfile(device, workspaceId, { businessName: 'Quinn Studio' });
  const [client] = await rowsOf(device, 'clients');
  await issueDraft(device, await device.read(draftById(await billClient(device, client.id))), null);
  return { device, importId };
}

async function amountsReadyToBill(device) {
  return (await device.read(readyToBill())).clients.map(({ amount }) => amount);
}

test('time that the file marks as invoiced is not in Ready to bill', async () => {
  const device = await world.aDevice();

  await importText(device, aTogglReport([{ Invoiced: 'Yes' }, { Invoiced: 'No' }]));

  expect(await amountsReadyToBill(device)).toEqual(['80.00']);
});

test('time up to the last day billed is not in Ready to bill', async () => {
  const device = await world.aDevice();

  await importText(device, aTogglReport(onDays(1, 2, 3)), { billedThrough: '2027-03-02' });

  expect(await amountsReadyToBill(device)).toEqual(['80.00']);
});

test('time that a later export marks as invoiced leaves Ready to bill', async () => {
  const device = await world.aDevice();
  await importText(device, aTogglReport(onDays(1, 2)));

  await importText(device, aTogglReport([{ Invoiced: 'Yes' }]));

  expect(await amountsReadyToBill(device)).toEqual(['80.00']);
});

test('undo keeps the time that is on an invoice, and says how much', async () => {
  const { device, importId } = await anInvoicedImport();

  const { keptCount } = await undoImport(device, importId);

  expect(keptCount).toBe(1);
  expect(await rowsOf(device, 'sessions')).toMatchObject([{ task: 'Layout' }]);
});

test('importing again after that undo does not double the invoiced time', async () => {
  const { device, importId } = await anInvoicedImport();
  await undoImport(device, importId);

  expect(await importText(device, aTogglReport([{}]))).toMatchObject({ addedCount: 0 });
});

test('once the invoice is void, another undo removes the rest', async () => {
  const { device, importId } = await anInvoicedImport();
  await undoImport(device, importId);
  await voidInvoice(device, (await rowsOf(device, 'invoices'))[0].id);

  await undoImport(device, importId);

  expect(await rowsOf(device, 'sessions')).toEqual([]);
});
