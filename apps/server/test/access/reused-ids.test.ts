import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { anApiBoard, anApiPerson, creating, deleting, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';
import { TEST_START } from '../test-clock.ts';
import { anEntryOn, mustPush } from './furnish.ts';

const server = await serverForFile();

/** Theo knows Mara's ids, as a removed member would, and uses them on a board of his own. */
const [mara, theo] = [await anApiPerson(server), await anApiPerson(server)];
const his = await anApiBoard(theo);
const reuseCardId = ({ id }) => theo.push([creating('cards', { ...his.card, id })]);

const recordTimeOn = ({ board, card }) =>
  mara.push([creating('sessions', anEntryOn({ boards: board, cards: card }, mara))]);

test('the id of a deleted done column cannot be used to freeze its board', async () => {
  const { board, column } = await anApiBoard(mara);
  await mustPush(mara, [
    creating('columns', { ...column, id: randomUUID() }),
    updating('boards', board, { doneColumnId: column.id }),
    deleting('columns', column),
  ]);

  await theo.push([creating('columns', { ...his.column, id: column.id })]);

  expect((await mara.push([updating('boards', board, { name: 'Shop' })])).status).toBe('accepted');
});

test('the id of a deleted card cannot be used to refuse its time', async () => {
  const { board, card } = await anApiBoard(mara);
  await mustPush(mara, [
    updating('cards', card, { deletedAt: TEST_START }),
    deleting('cards', card),
  ]);

  await reuseCardId(card);

  expect((await recordTimeOn({ board, card })).status).toBe('accepted');
});

test('the id of a card on a deleted board cannot be used to refuse its time, or to learn of it', async () => {
  const { board, card } = await anApiBoard(mara);
  await mustPush(mara, [deleting('boards', board)]);

  await reuseCardId(card);

  expect((await recordTimeOn({ board, card })).status).toBe('accepted');
  expect(await theo.rows('card_totals')).toEqual([]);
});
