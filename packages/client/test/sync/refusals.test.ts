import { memberId } from '@focus/domain';
import { expect, test } from 'vitest';

import { boardById, cardById, editCard, refusedChanges, remove, update } from '../../src/index.ts';
import { accountOf, goOffline, goOnline, rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';

const { aTeam } = await worldForFile();

const forceRename = (device, boardId) =>
  device.change('Rename board', [update('boards', boardId, { name: 'Mine now' })]);

test('a refused change is reverted', async () => {
  const { theo: member, boardId } = await aTeam();

  await forceRename(member, boardId);
  await member.sync.now();

  expect((await member.read(boardById(boardId))).name).toBe('Storefront');
});

test('a refused change stays readable, with the reason', async () => {
  const { theo: member, boardId } = await aTeam();

  await forceRename(member, boardId);
  await member.sync.now();

  expect(await member.read(refusedChanges())).toMatchObject([
    { label: 'Rename board', reason: 'Only a board admin can do that.', typedTexts: ['Mine now'] },
  ]);
});

test('a refusal does not hold up the changes behind it', async () => {
  const { mara: admin, theo: member, boardId, cardId } = await aTeam();
  await goOffline(member);
  await forceRename(member, boardId);
  await editCard(member, cardId, { title: 'Renamed' });

  await goOnline(member);

  await expect.poll(() => admin.read(cardById(cardId))).toMatchObject({ title: 'Renamed' });
});

test("a removed member's device drops the board and its project by itself", async () => {
  const { mara: admin, theo: member, boardId } = await aTeam();

  await admin.change('Remove member', [
    remove('members', memberId(boardId, accountOf(member).userId)),
  ]);

  for (const table of ['boards', 'cards', 'members', 'projects']) {
    await expect.poll(() => rowsOf(member, table)).toEqual([]);
  }
});
