import { MAX_WRITES_PER_CHANGE } from '@focus/domain';
import { describe, expect, test } from 'vitest';

import {
  cardTotalSec,
  deleteEntry,
  editEntry,
  entryById,
  moveUnbilledTime,
  refusedChanges,
  restoreEntry,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { accountOf, goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { anEntry, billTime } from './builders.ts';

const { aDevice, aTeammate, anotherDeviceOf } = await worldForFile();

/** Theo has an hour on the owner's card. */
async function aTeamWithTime() {
  const owner = await aDevice();
  const board = await aBoardWithCard(owner);
  const theo = await aTeammate(owner, board.boardId);
  const onCard = { boardId: board.boardId, cardId: board.cardId };

  const entry = await theo.read(entryById(await anEntry(theo, board, onCard)));
  await syncAll(theo, owner);
  return { owner, theo, board, onCard, entry };
}

describe('undoing a deletion', () => {
  test('keeps the entry’s person, and that it was billed elsewhere', async () => {
    const { owner, theo, entry } = await aTeamWithTime();
    await deleteEntry(owner, entry.id);

    await restoreEntry(owner, { ...entry, isBilledElsewhere: true });
    await syncAll(owner, theo);

    expect(await rowsOf(theo, 'sessions')).toMatchObject([
      { userId: accountOf(theo).userId, durationSec: 3600, isBilledElsewhere: true },
    ]);
  });

  test('on two devices brings the entry back once', async () => {
    const { owner, theo, entry } = await aTeamWithTime();
    for (const device of [owner, theo]) {
      await goOffline(device);
      await deleteEntry(device, entry.id);
      await restoreEntry(device, entry);
    }

    await goOnline(owner);
    await goOnline(theo);

    expect(await rowsOf(theo, 'sessions')).toHaveLength(1);
  });

  test('adds nothing where the entry was billed before the deletion arrived', async () => {
    const { owner, theo, board, entry } = await aTeamWithTime();
    await goOffline(theo);
    await deleteEntry(theo, entry.id);
    await restoreEntry(theo, entry);
    await billTime(owner, board);

    await goOnline(theo);

    expect(await rowsOf(theo, 'sessions')).toMatchObject([{ id: entry.id }]);
  });
});

describe('billed time', () => {
  test('cannot be deleted', async () => {
    const { owner, board, entry } = await aTeamWithTime();
    await billTime(owner, board);

    await expect(deleteEntry(owner, entry.id)).rejects.toThrow('This time is on an invoice.');
  });

  test('refuses an edit from a device that had not heard of the invoice', async () => {
    const { owner, theo, board, entry } = await aTeamWithTime();
    await goOffline(theo);
    await editEntry(theo, entry.id, { durationSec: 7200 });
    await billTime(owner, board);

    await goOnline(theo);

    expect(await theo.read(refusedChanges())).toMatchObject([
      { reason: 'This time is on an invoice. Void the invoice to change it.' },
    ]);
  });

  test('stays on its project when the board’s unbilled time moves', async () => {
    const { owner, board, onCard, entry } = await aTeamWithTime();
    await billTime(owner, board);
    const unbilledId = await anEntry(owner, board, onCard);
    const { projectId } = await aBoardWithCard(owner, { name: 'Brand' });

    await moveUnbilledTime(owner, { boardId: board.boardId, projectId });
    await owner.sync.now();

    const laptop = await anotherDeviceOf(owner);
    expect((await laptop.read(entryById(entry.id))).projectId).toBe(board.projectId);
    expect((await laptop.read(entryById(unbilledId))).projectId).toBe(projectId);
  });
});

test('more time than one change can hold moves with its board', async () => {
  const { owner, board, onCard } = await aTeamWithTime();
  const { projectId } = await aBoardWithCard(owner, { name: 'Brand' });
  await goOffline(owner);
  await owner.sync.stop();
  for (let count = 0; count < MAX_WRITES_PER_CHANGE; count++) await anEntry(owner, board, onCard);

  await moveUnbilledTime(owner, { boardId: board.boardId, projectId });

  const sessions = await rowsOf(owner, 'sessions');
  expect(sessions.filter((session) => session.projectId === projectId)).toHaveLength(501);
});

describe('a card’s total', () => {
  test('shows a member the time that they may not read', async () => {
    const { owner, theo, board, onCard } = await aTeamWithTime();
    await anEntry(owner, board, { ...onCard, durationSec: 600 });

    await syncAll(owner, theo);

    expect(await theo.read(cardTotalSec(board.cardId))).toBe(4200);
  });

  test('follows an owner’s correction offline', async () => {
    const { owner, board, entry } = await aTeamWithTime();
    await goOffline(owner);

    await editEntry(owner, entry.id, { durationSec: 600 });

    expect(await owner.read(cardTotalSec(board.cardId))).toBe(600);
  });
});
