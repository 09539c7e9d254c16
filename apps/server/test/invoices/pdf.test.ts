import { newClient, priceDraft } from '@focus/domain';
import { afterAll, expect, test } from 'vitest';

import { invoiceFactsOf } from '../../src/invoices/invoice-facts.ts';
import { createPdfPrinter } from '../../src/invoices/pdf/pdf-printer.ts';
import { printedPageOf } from '../../src/invoices/pdf/printed-page.ts';
import { TEST_START } from '../test-clock.ts';
import { firstPageOfPdf, pagesOfPdf, textOfPdf } from './read-pdf.ts';

const printer = createPdfPrinter();
afterAll(printer.stop);

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const WORKSPACE = {
  businessName: 'Quill Studio',
  tagline: '',
  email: 'hello@quill.example',
  address: '12 Sample Lane\nDublin',
  country: 'IE',
  taxId: 'IE 111',
  paymentInstructions: 'IBAN: MT84MALT011000012345MTLCAST001S',
  logo: null,
  timeZone: 'Europe/Berlin',
};
const CLIENT = {
  name: 'Paper Otter',
  address: '48 Quay',
  country: 'DE',
  taxId: 'DE 333',
  currency: 'EUR',
  defaultRate: '90',
};
const DRAFT = {
  periodFrom: '2027-03-01',
  periodTo: '2027-03-11',
  dueDate: '2027-03-25',
  reference: 'PO-7731',
  notes: 'Thank you.',
  taxKind: 'standard',
  taxPct: '20',
  taxReason: '',
  hasTimeList: false,
  manualLines: [],
  rewordedTasks: [],
  leftOutTasks: [],
};
const WORK = {
  projectId: 'shop',
  projectName: 'Storefront',
  personName: 'Mara',
  cardId: null,
  start: '2027-03-01T23:30:00.000Z',
  durationSec: 2400,
  note: 'A private remark',
};

/** An invoice with 40 minutes on each task. */
function print({ tasks = ['Checkout'], ...changes } = {}) {
  const workspace = { ...WORKSPACE, ...changes.workspace };
  const client = newClient({ ...CLIENT, ...changes.client });
  const draft = { ...DRAFT, ...changes.draft };
  const work = tasks.map((task) => ({ ...WORK, task }));

  const full = { workspace, client, draft, priced: priceDraft(draft, client, work) };
  return printer.print(
    printedPageOf({ ...invoiceFactsOf(full, TEST_START), number: 'INV-0024' }, full),
  );
}

const usualText = await textOfPdf(await print());

test.each([
  'Invoice INV-0024',
  'From Quill Studio 12 Sample Lane Dublin Ireland hello@quill.example Tax ID IE 111',
  'Bill to Paper Otter 48 Quay Germany Tax ID DE 333',
  'Issue date 11 Mar 2027 Due date 25 Mar 2027',
  /Service period 1 ?– ?11 Mar 2027/,
  'Your reference PO-7731',
  'Checkout Storefront 0.67 €90.00 €60.30',
  'Subtotal €60.30 Tax 20% €12.06 Total €72.36',
  'IBAN MT84MALT011000012345MTLCAST001S',
  'Payment is due within 14 days. Thank you.',
])('an invoice prints %s', (fact) => {
  expect(usualText).toMatch(fact);
});

test('the reason for charging no tax is printed', async () => {
  const pdf = await print({ draft: { taxKind: 'reverseCharge' } });

  expect(await textOfPdf(pdf)).toMatch(/Reverse charge: .* Tax €0.00 Total €60.30/);
});

test.each([
  ['IE', 595],
  [null, 595],
  ['US', 612],
  ['CA', 612],
])('the page of a seller in %s is %i points wide', async (country, width) => {
  const page = await firstPageOfPdf(await print({ workspace: { country } }));

  expect(page.view[2]).toBeCloseTo(width, 0);
});

test('a later page repeats the headings, and is numbered', async () => {
  const tasks = Array.from({ length: 25 }, (_, index) => `Task ${index}`);

  const [, second] = await pagesOfPdf(await print({ tasks }));

  expect(second).toMatch(/^Description Hours Rate Amount .* INV-0024 · Page 2 of 3$/);
});

test('the time list has each entry’s day in the workspace and its billed length, but not its note', async () => {
  const pdf = await print({ draft: { hasTimeList: true }, client: { incrementMin: 15 } });

  const [, list] = await pagesOfPdf(pdf);

  expect(list).toMatch(
    'rounded up to 15 minutes. Date Task Person Time 2 Mar 2027 Checkout Mara 45m Quill Studio',
  );
});

test('a name in four scripts is drawn whole, with its Arabic from right to left', async () => {
  const page = await firstPageOfPdf(await print({ client: { name: 'Łódź Проект 東京 شركة' } }));

  const { items } = await page.getTextContent();

  const leftEdgeOf = (letter: string) => items.find(({ str }) => str.includes(letter)).transform[4];
  expect(items.map(({ str }) => str).join('')).toMatch('Łódź Проект 東京');
  expect(leftEdgeOf('ش')).toBeGreaterThan(leftEdgeOf('ة'));
});

test('text that looks like Typst’s markup stays text', async () => {
  const task = '#panic("x") *b* $x$ @r // c \\';

  expect(await textOfPdf(await print({ tasks: [task] }))).toMatch(task);
});

test('a control character is printed as a space', async () => {
  expect(await textOfPdf(await print({ tasks: ['Check\u0007out'] }))).toMatch('Check out');
});

test('a letter that no font has is named, not drawn as a box', async () => {
  await expect(print({ tasks: ['Call ა'] })).rejects.toThrow('The PDF has no font for “ა”');
});

test('a logo takes the place of the initials', async () => {
  const pdf = await print({ workspace: { logo: `data:image/png;base64,${ONE_PIXEL_PNG}` } });

  expect(usualText).toMatch(/^QS Quill Studio/);
  expect(await textOfPdf(pdf)).toMatch(/^Quill Studio/);
});

test.each([
  ['no picture', 'AAAA'],
  ['cut short', ONE_PIXEL_PNG.slice(0, 48)],
])('a logo that is %s gets a clear refusal', async (_fault, base64) => {
  await expect(
    print({ workspace: { logo: `data:image/png;base64,${base64}` } }),
  ).rejects.toMatchObject({
    statusCode: 400,
    message: 'The logo cannot be printed. Choose another in the business profile.',
  });
});

test('printing starts Typst again after it has been ended', async () => {
  printer.stop();

  expect(await textOfPdf(await print())).toMatch('Invoice INV-0024');
});
