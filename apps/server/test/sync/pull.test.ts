import { randomUUID } from 'node:crypto';

import { boardScope } from '@focus/domain';
import { expect, test } from 'vitest';

import { insertRows } from '../../src/sync/rows.ts';
import { transact } from '../../src/sync/transaction.ts';
import { anApiBoard, anApiPerson, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();

function addCopiesInOneVersion(card, count: number) {
  const copies = Array.from({ length: count }, () => ({ ...card, id: randomUUID() }));
  return transact(server.services, [], (tx) => insertRows(tx, 'cards', copies));
}

test('a row comes back exactly as it was sent', async () => {
  const person = await anApiPerson(server);
  const { card } = await anApiBoard(person);
  const fields = {
    dueDate: '2027-03-12',
    title: 'Çağrı "東京" 🍅',
  };

  await person.push([updating('cards', card, fields)]);

  expect(await person.rows('cards')).toEqual([{ ...card, ...fields }]);
});

test('a pull brings only what is newer than the cursors', async () => {
  const person = await anApiPerson(server);
  const { card } = await anApiBoard(person);
  const { versions } = await person.pull();
  await person.push([updating('cards', card, { title: 'Renamed' })]);

  const { pages } = await person.pull(versions);

  expect(pages).toMatchObject([{ rows: { cards: [{ title: 'Renamed' }], columns: [] } }]);
});

test('a long scope comes in pages that each end on a whole version', async () => {
  const person = await anApiPerson(server);
  const { board, card } = await anApiBoard(person);
  const { versions } = await person.pull();
  for (const count of [3000, 3000, 10]) await addCopiesInOneVersion(card, count);

  const [first] = (await person.pull(versions)).pages;
  const [second] = (await person.pull({ ...versions, [boardScope(board.id)]: first.to })).pages;

  expect([first.rows.cards.length, first.hasMore]).toEqual([6000, true]);
  expect([second.rows.cards.length, second.hasMore]).toEqual([10, false]);
});

test("a cursor for someone else's board brings none of it", async () => {
  const { board } = await anApiBoard(await anApiPerson(server));
  const stranger = await anApiPerson(server);

  const reply = await stranger.pull({ [boardScope(board.id)]: 0 });

  expect(JSON.stringify(reply)).not.toContain(board.id);
});
