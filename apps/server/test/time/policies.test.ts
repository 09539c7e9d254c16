import { randomUUID } from 'node:crypto';

import { memberId, personId } from '@focus/domain';
import { describe, expect, test } from 'vitest';

import { insertRows } from '../../src/sync/rows.ts';
import { transact } from '../../src/sync/transaction.ts';
import { anApiBoard, anApiPerson, creating, deleting, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();

async function aTeam() {
  const [owner, member] = [await anApiPerson(server), await anApiPerson(server)];
  const { project, board, card } = await anApiBoard(owner);
  await server.addMember({ boardId: board.id, userId: member.userId, role: 'member' });

  const aSession = ({ userId }, fields = {}) => ({
    id: randomUUID(),
    workspaceId: owner.workspaceId,
    userId,
    projectId: project.id,
    boardId: board.id,
    cardId: card.id,
    task: 'Checkout',
    start: '2027-03-11T08:30:00.000Z',
    durationSec: 3600,
    note: '',
    isBillable: true,
    source: 'manual',
    isEdited: false,
    invoiceId: null,
    isBilledElsewhere: false,
    importId: null,
    ...fields,
  });
  const seat = { id: memberId(board.id, member.userId), boardId: board.id };
  const removeMember = () => owner.push([deleting('members', seat)]);

  return { owner, member, aSession, removeMember };
}

const record = (person, session) => person.push([creating('sessions', session)]);

describe('who may record time', () => {
  test('a member’s time reaches the owner', async () => {
    const { owner, member, aSession } = await aTeam();

    await record(member, aSession(member));

    expect(await owner.rows('sessions')).toMatchObject([
      { userId: member.userId, durationSec: 3600 },
    ]);
  });

  test('someone who was never on the project is refused', async () => {
    const { aSession } = await aTeam();
    const stranger = await anApiPerson(server);

    const { reason } = await record(stranger, aSession(stranger));

    expect(reason).toBe('You are not on any board of this project.');
  });

  test('a member cannot record time for someone else', async () => {
    const { owner, member, aSession } = await aTeam();

    expect((await record(member, aSession(owner))).status).toBe('refused');
  });

  test('an owner cannot record time for a stranger', async () => {
    const { owner, aSession } = await aTeam();

    const { reason } = await record(owner, aSession(await anApiPerson(server)));

    expect(reason).toBe('That person has not worked for this business.');
  });

  test('an owner records time for a person who has no account', async () => {
    const { owner, aSession } = await aTeam();
    const { workspaceId } = owner;
    const userId = randomUUID();
    const imported = {
      id: personId(workspaceId, userId),
      workspaceId,
      userId,
      displayName: 'Ines',
    };
    await transact(server.services, [], (tx) => insertRows(tx, 'people', [imported]));

    expect((await record(owner, aSession(imported))).status).toBe('accepted');
  });

  test.each([
    ['timed', { source: 'timer' }],
    ['invoiced', { invoiceId: randomUUID() }],
    ['imported', { importId: randomUUID() }],
  ])('an entry cannot claim to be %s', async (_, claim) => {
    const { owner, aSession } = await aTeam();

    const { reason } = await record(owner, aSession(owner, claim));

    expect(reason).toBe('Only manual, unbilled time can be added this way.');
  });

  test('an entry cannot point to another business’s card', async () => {
    const { member, aSession } = await aTeam();
    const { card } = await anApiBoard(member);

    const { reason } = await record(
      member,
      aSession(member, { boardId: card.boardId, cardId: card.id }),
    );

    expect(reason).toBe('That card belongs to another business.');
  });
});

describe('who may change time', () => {
  test('an owner corrects a member’s entry', async () => {
    const { owner, member, aSession } = await aTeam();
    const session = aSession(member);
    await record(member, session);

    await owner.push([updating('sessions', session, { start: session.start, durationSec: 600 })]);

    expect(await member.rows('sessions')).toMatchObject([{ durationSec: 600, isEdited: true }]);
  });

  test.each([
    ['edit', (session) => updating('sessions', session, { note: 'Mine' })],
    ['delete', (session) => deleting('sessions', session)],
  ])('a member cannot %s the owner’s entry', async (_, writeTo) => {
    const { owner, member, aSession } = await aTeam();
    const session = aSession(owner);
    await record(owner, session);

    expect((await member.push([writeTo(session)])).status).toBe('refused');
  });

  test('an entry cannot move to another business’s project', async () => {
    const { member, aSession } = await aTeam();
    const { project } = await anApiBoard(member);
    const session = aSession(member);
    await record(member, session);

    const moved = { projectId: project.id, boardId: null, cardId: null };

    expect((await member.push([updating('sessions', session, moved)])).status).toBe('refused');
  });

  test('a card’s total counts everyone’s time, and drops what is deleted', async () => {
    const { owner, member, aSession } = await aTeam();
    const mistake = aSession(owner);
    await record(owner, mistake);
    await record(owner, aSession(owner, { durationSec: 600 }));
    await record(member, aSession(member, { durationSec: 300 }));

    await owner.push([deleting('sessions', mistake)]);

    expect(await member.rows('card_totals')).toMatchObject([{ totalSec: 900 }]);
  });
});

describe('time that arrives after its author was removed, at 09:00', () => {
  test('is kept up to the removal, as non-billable and with a note', async () => {
    const { owner, member, aSession, removeMember } = await aTeam();
    await removeMember();

    await record(member, aSession(member, { note: 'Guest path' }));

    expect(await owner.rows('sessions')).toMatchObject([
      {
        durationSec: 1800,
        isBillable: false,
        note: 'Not billable: this time arrived after its author was removed from the board.\nGuest path',
      },
    ]);
  });

  test('is refused if it began after the removal', async () => {
    const { member, aSession, removeMember } = await aTeam();
    await removeMember();

    const { reason } = await record(
      member,
      aSession(member, { start: '2027-03-11T09:05:00.000Z' }),
    );

    expect(reason).toBe('This time is from after you were removed from the board.');
  });

  test.each([
    ['member', 'refused'],
    ['owner', 'accepted'],
  ])('made billable by the %s is %s', async (who, status) => {
    const team = await aTeam();
    const session = team.aSession(team.member);
    await team.removeMember();
    await record(team.member, session);

    const result = await team[who].push([updating('sessions', session, { isBillable: true })]);

    expect(result.status).toBe(status);
  });
});
