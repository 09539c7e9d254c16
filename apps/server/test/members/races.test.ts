import { boardScope } from '@focus/domain';
import { expect, test } from 'vitest';

import { transact } from '../../src/sync/transaction.ts';
import { anEmail } from '../addresses.ts';
import { anApiBoard, anApiPerson } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();

async function countWaiting() {
  const { rowCount } = await server.services.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Holds `first` up at the board's lock until `second` has finished, or is waiting too. */
async function overlapping(board, first, second) {
  const started = await transact(server.services, [boardScope(board.id)], async () => {
    const held = first();
    await expect.poll(countWaiting).toBe(1);

    let isDone = false;
    const other = second().finally(() => (isDone = true));
    await expect.poll(async () => isDone || (await countWaiting()) === 2).toBe(true);
    return [held, other];
  });
  return Promise.all(started);
}

async function aBoardToJoin() {
  const mara = await anApiPerson(server);
  const { board } = await anApiBoard(mara);
  const email = anEmail('theo');
  const invite = () =>
    mara.call('/api/invitations/send', { teamId: board.id, role: 'member', email });
  return { mara, board, email, invite };
}

test('an invitation sent during its address’s first sign-in arrives', async () => {
  const { board, email, invite } = await aBoardToJoin();

  const [, theo] = await overlapping(board, invite, () => anApiPerson(server, email));

  expect(await theo.rows('received_invitations')).toMatchObject([{ teamId: board.id }]);
});

test('an invitation sent while its invitee deletes their account waits for their next one', async () => {
  const { mara, board, email, invite } = await aBoardToJoin();
  const theo = await anApiPerson(server, email);
  const { board: joined } = await anApiBoard(mara);
  await server.addMember({ boardId: joined.id, userId: theo.userId });

  await overlapping(
    joined,
    () => theo.call('/api/account/delete', { email, lostBoardIds: [] }),
    invite,
  );

  const returned = await anApiPerson(server, email);
  expect(await returned.rows('received_invitations')).toMatchObject([{ teamId: board.id }]);
});
