import { randomUUID } from 'node:crypto';

import { MINUTE_MS, toInstant } from '@focus/domain';
import { describe, expect, test } from 'vitest';

import { anApiBoard, anApiPerson, creating, deleting, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();
const now = () => toInstant(server.clock.now());

const [owner, admin, member, stranger] = await Promise.all(
  Array.from({ length: 4 }, () => anApiPerson(server)),
);
const { board, column, card } = await anApiBoard(owner);
const sibling = await anApiBoard(owner);
const foreign = await anApiBoard(stranger);
await server.addMember({ boardId: board.id, userId: admin.userId, role: 'admin' });
await server.addMember({ boardId: board.id, userId: member.userId });

const another = (row, fields = {}) => ({ ...row, id: randomUUID(), ...fields });
const subtask = another({
  boardId: board.id,
  cardId: card.id,
  title: 'Sketch',
  position: 'a0',
  doneAt: null,
  doneBy: null,
});
await owner.push([creating('subtasks', subtask)]);

const reasonFor = async (person, write) => (await person.push([write])).reason;

test.each([
  ['rename the board', updating('boards', board, { name: 'Mine' })],
  ['delete the board', deleting('boards', board)],
  ['add a column', creating('columns', another(column))],
  ['sort a column', updating('columns', column, { sortRule: 'priority' })],
  ['delete a column', deleting('columns', column)],
])('a member cannot %s', async (_name, write) => {
  expect(await reasonFor(member, write)).toBe('Only a board admin can do that.');
});

test.each([
  ['add a card', creating('cards', another(card))],
  ['edit a card', updating('cards', card, { title: 'Mine' })],
  ['remove a subtask', deleting('subtasks', subtask)],
])('a stranger cannot %s', async (_name, write) => {
  expect(await reasonFor(stranger, write)).toBe('You are not on this board.');
});

test('an admin who is no owner cannot change the project', async () => {
  const write = updating('boards', board, { projectId: sibling.project.id });

  expect(await reasonFor(admin, write)).toBe('Only an owner of the business can do that.');
});

test("a board cannot take another business's project", async () => {
  const write = updating('boards', board, { projectId: foreign.project.id });

  expect(await reasonFor(owner, write)).toBe("Choose one of this business's projects.");
});

test('the last column cannot be deleted', async () => {
  expect(await reasonFor(owner, deleting('columns', column))).toBe(
    'A board needs at least one column.',
  );
});

test.each([
  ['take a new card', creating('cards', another(card, { columnId: sibling.column.id }))],
  ['take a moved card', updating('cards', card, { columnId: sibling.column.id, position: 'a0' })],
  ['be the done column', updating('boards', board, { doneColumnId: sibling.column.id })],
])("another board's column cannot %s", async (_name, write) => {
  expect(await reasonFor(owner, write)).toBe('That column is on another board.');
});

test.each([
  ['a new card', creating('cards', another(card, { assigneeIds: [stranger.userId] }))],
  [
    'an old card',
    updating('cards', card, {}, [{ field: 'assigneeIds', item: stranger.userId, isPresent: true }]),
  ],
])('a stranger cannot be assigned to %s', async (_name, write) => {
  expect(await reasonFor(member, write)).toBe('Only people on the board can be assigned.');
});

test.each([
  ["in another's name", updating('subtasks', subtask, { doneAt: now(), doneBy: owner.userId })],
  ["in nobody's name", updating('subtasks', subtask, { doneAt: now(), doneBy: null })],
  [
    'by another from the start',
    creating('subtasks', another(subtask, { doneAt: now(), doneBy: owner.userId })),
  ],
])('a subtask cannot be ticked %s', async (_name, write) => {
  expect(await reasonFor(member, write)).toBe('A subtask can be ticked only in your own name.');
});

describe("a card's days in the Trash", () => {
  const deletedAtOf = async ({ id }) =>
    (await member.rows('cards')).find((row) => row.id === id).deletedAt;

  test.each(['2020-01-01T00:00:00.000Z', '2999-01-01T00:00:00.000Z'])(
    'start now, although the device says %s',
    async (deletedAt) => {
      const [edited, created] = [another(card), another(card, { deletedAt })];

      await member.push([
        creating('cards', created),
        creating('cards', edited),
        updating('cards', edited, { deletedAt }),
      ]);

      expect([await deletedAtOf(edited), await deletedAtOf(created)]).toEqual([now(), now()]);
    },
  );

  test('do not start over when it is deleted again', async () => {
    const trashed = another(card, { deletedAt: now() });
    await member.push([creating('cards', trashed)]);
    await server.advance(MINUTE_MS);

    await member.push([updating('cards', trashed, { deletedAt: now() })]);

    expect(await deletedAtOf(trashed)).toBe(trashed.deletedAt);
  });
});
