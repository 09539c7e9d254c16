import { expect, test } from 'vitest';

import { exportAccount, invoicePdf } from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { anInvoice } from '../invoices/builders.ts';
import { worldForFile } from '../world-for-file.ts';

const world = await worldForFile();

/** The ZIP stores its files as they are, so their names and contents can be searched for. */
const exportOf = async (device) => Buffer.from(await exportAccount(device));
const rowsIn = (zip, table) =>
  JSON.parse(
    String(zip)
      .split(`data/${table}.json`)[1]
      .match(/.+?\n]/s)[0],
  );

test('it holds work that was made a moment ago', async () => {
  const mara = await world.aDevice();
  await aBoardWithCard(mara, { title: 'Çağrı' });

  expect(rowsIn(await exportOf(mara), 'cards')).toMatchObject([{ title: 'Çağrı' }]);
});

test('it holds every row of a long table', async () => {
  const mara = await world.aDevice();
  const { cardId } = await aBoardWithCard(mara);
  await mara.sync.now();
  await world.server.services.pool.query(
    `insert into cards select copy.* from cards, generate_series(1, 4000) as number,
       jsonb_populate_record(cards, jsonb_build_object('id', md5(number::text))) as copy
     where cards.id = $1`,
    [cardId],
  );

  expect(rowsIn(await exportOf(mara), 'cards')).toHaveLength(4001);
});

test('it holds each issued PDF, byte for byte', async () => {
  const { device, invoice } = await anInvoice(await world.aDevice());

  const zip = await exportOf(device);

  expect(String(zip)).toContain('INV-0001.pdf');
  expect(zip.includes(await invoicePdf(device, invoice.id))).toBe(true);
});

test("a member's holds the board, but no client, invoice or time of the owner's", async () => {
  const { device, boardId } = await anInvoice(await world.aDevice());

  const zip = String(await exportOf(await world.aTeammate(device, boardId)));

  expect(zip).toContain('Storefront');
  expect(zip).not.toMatch(/Paper Otter|INV-0001|durationSec/);
});
