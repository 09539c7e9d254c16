import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { anApiBoard, anApiPerson, creating, deleting, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';
import { minutes } from '../test-clock.ts';

const server = await serverForFile();

async function aPersonWithBoard() {
  const person = await anApiPerson(server);
  return { person, ...(await anApiBoard(person)) };
}

const titles = async (person) => (await person.rows('cards')).map((card) => card.title);

test('a repeated change gets its first answer and is not applied again', async () => {
  const { person, card } = await aPersonWithBoard();
  const id = randomUUID();
  const first = await person.push([updating('cards', card, { title: 'First' })], { id });
  await person.push([updating('cards', card, { title: 'Second' })]);

  const repeat = await person.push([updating('cards', card, { title: 'First' })], { id });

  expect(repeat).toEqual(first);
  expect(await titles(person)).toEqual(['Second']);
});

test('a change with one bad write is refused whole', async () => {
  const { person, card } = await aPersonWithBoard();

  const result = await person.push([
    updating('cards', card, { title: 'Renamed' }),
    updating('cards', card, { priority: 9 }),
  ]);

  expect(result.status).toBe('refused');
  expect(await titles(person)).toEqual(['Checkout']);
});

test('a change that cannot be read does not hold up the next', async () => {
  const { person, card } = await aPersonWithBoard();

  const { body } = await person.pushAll([
    person.aChange('nonsense'),
    person.aChange([updating('cards', card, { title: 'Renamed' })]),
  ]);

  expect(body.results.map(({ status }) => status)).toEqual(['refused', 'accepted']);
});

test('an edit made earlier loses even when it arrives later', async () => {
  const { person, card } = await aPersonWithBoard();
  await person.push([updating('cards', card, { title: 'Newer' })]);

  await person.push([updating('cards', card, { title: 'Older' })], {
    at: '2027-03-11T08:00:00.000Z',
  });

  expect(await titles(person)).toEqual(['Newer']);
});

test('an edit stamped in the future does not beat later ones', async () => {
  const { person, card } = await aPersonWithBoard();
  await person.push([updating('cards', card, { title: 'From 2030' })], {
    at: '2030-01-01T00:00:00.000Z',
  });
  await server.advance(minutes(1));

  await person.push([updating('cards', card, { title: 'Honest' })]);

  expect(await titles(person)).toEqual(['Honest']);
});

test('a deleted row stays deleted whatever is written to it later', async () => {
  const { person, card } = await aPersonWithBoard();
  const subtask = {
    id: randomUUID(),
    boardId: card.boardId,
    cardId: card.id,
    title: 'Sketch',
    position: 'a0',
    doneAt: null,
    doneBy: null,
  };
  await person.push([creating('subtasks', subtask), deleting('subtasks', subtask)]);

  const result = await person.push([creating('subtasks', subtask)]);

  expect(result.status).toBe('accepted');
  expect(await person.rows('subtasks')).toEqual([]);
});

test.each([
  ['an empty title', { title: ' ' }],
  ['a title of 201 characters', { title: 'x'.repeat(201) }],
  ['a NUL in its text', { description: 'a\0b' }],
  ['a day that does not exist', { dueDate: '2027-02-30' }],
  ['a move to another board', { boardId: randomUUID() }],
  ['a position without its column', { position: 'a5' }],
  ['a whole set at once', { tags: ['design'] }],
  ['an unknown field', { colour: 'red' }],
])('a card edit with %s is refused', async (_name, fields) => {
  const { person, card } = await aPersonWithBoard();

  expect((await person.push([updating('cards', card, fields)])).status).toBe('refused');
});

test("naming one's own scope does not reach a row in someone else's", async () => {
  const victim = await aPersonWithBoard();
  const { person, card } = await aPersonWithBoard();

  const result = await person.push([
    creating('cards', { ...card, id: victim.card.id, title: 'Mine' }),
  ]);

  expect(result.status).toBe('refused');
  expect(await titles(victim.person)).toEqual(['Checkout']);
});

test('a change of an unknown schema version asks for an update', async () => {
  const person = await anApiPerson(server);

  const reply = await person.pushAll([person.aChange([], { schemaVersion: 99 })]);

  expect(reply).toMatchObject({ status: 426, body: { message: 'Update the app' } });
});

test('creating a row again with fields of the wrong shape is refused', async () => {
  const { person, card } = await aPersonWithBoard();

  const result = await person.push([creating('cards', { ...card, tags: [{ toString: 1 }] })]);

  expect(result.status).toBe('refused');
});
