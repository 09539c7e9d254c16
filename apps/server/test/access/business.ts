import { randomUUID } from 'node:crypto';

import { memberId, ownerId, personId } from '@focus/domain';

import { findRow } from '../../src/sync/rows.ts';
import { anEmail } from '../addresses.ts';
import { anApiPerson, creating, deleting } from '../api-person.ts';
import { aSocket } from '../test-socket.ts';
import { LETTERS, subjectOf } from './chart.ts';
import { anEntryOn, furnish, mustCall, mustPush } from './furnish.ts';

/**
 * A business with a row in every table, the people of the charts, and the stranger's business
 * beside it. Everyone's socket opens before anyone loses their access.
 */
export async function aBusiness(server) {
  // A job would write rows in the middle of a later attempt.
  server.services.jobs.enqueue = async () => {};

  const people = await signInEveryone(server);
  const { signedOut, stranger, removed, formerOwner, member, admin, partner, owner } = people;
  const { workspaceId } = owner;

  const theirs = await furnish(server, { owner: stranger, member: await anApiPerson(server) });
  await makeOwner(stranger, owner);
  await server.addMember({ boardId: theirs.boards.id, userId: owner.userId, role: 'admin' });

  const ours = await furnish(server, { owner, member });
  const boardId = ours.boards.id;
  const seatOf = ({ userId }) => ({ id: memberId(boardId, userId), boardId });
  await server.addMember({ boardId, userId: admin.userId, role: 'admin' });
  await server.addMember({ boardId, userId: removed.userId });
  await makeOwner(owner, partner);
  await makeOwner(owner, formerOwner);

  const [removedEntry, ownerEntry] = [anEntryOn(ours, removed), anEntryOn(ours, owner)];
  await mustPush(removed, [creating('sessions', removedEntry)]);
  const spareProject = { ...ours.projects, id: randomUUID() };
  await mustPush(owner, [
    creating('sessions', ownerEntry),
    creating('projects', spareProject),
    // The last column cannot be deleted.
    creating('columns', { ...ours.columns, id: randomUUID() }),
  ]);
  await invite(owner, { teamId: boardId, role: 'member', email: anEmail() });
  await invite(owner, { teamId: workspaceId, role: 'owner', email: member.email });

  await mustPush(owner, [deleting('members', seatOf(removed))]);
  await mustCall(owner, '/api/owners/remove', { workspaceId, userId: formerOwner.userId });
  await mustCall(signedOut, '/api/auth/sign-out');

  const ofOurs = async (table, isOurs) => (await owner.rows(table)).find(isOurs);
  const [invitation] = await member.rows('received_invitations');
  const rows = await asStored(server, {
    ...ours,
    users: { id: member.userId },
    timer_settings: { id: member.userId },
    health_goals: { id: member.userId },
    received_invitations: invitation,
    owner_invitations: invitation,
    owners: { id: ownerId(workspaceId, partner.userId) },
    people: { id: personId(workspaceId, member.userId) },
    members: seatOf(member),
    'members, the admin’s': seatOf(admin),
    'sessions, the removed’s': removedEntry,
    'sessions, the owner’s': ownerEntry,
    card_totals: ours.cards,
    board_invitations: await ofOurs('board_invitations', (row) => row.teamId === boardId),
    timings: await ofOurs('timings', (row) => row.boardId === boardId),
    deliveries: await ofOurs('deliveries', (row) => row.workspaceId === workspaceId),
  });
  return { people, rows, theirs, spareProject };
}

async function signInEveryone(server) {
  const ownerEmail = anEmail('owner');
  const people = {};

  for (const role of Object.keys(LETTERS)) {
    const isOwner = role === 'owner' || role === 'signedOut';
    const person = await anApiPerson(server, isOwner ? ownerEmail : anEmail());
    people[role] = { ...person, socket: await aSocket(server, person) };
  }
  return people;
}

const invite = (inviter, invitation) => mustCall(inviter, '/api/invitations/send', invitation);

async function makeOwner(founder, person) {
  await invite(founder, { teamId: founder.workspaceId, role: 'owner', email: person.email });
  const [{ id }] = await person.rows('received_invitations');
  await mustCall(person, '/api/invitations/answer', { id, isAccepted: true });
}

async function asStored({ services }, rowsByName) {
  const stored = {};
  for (const [name, { id }] of Object.entries(rowsByName)) {
    stored[name] = await findRow(services.db, subjectOf(name), id);
  }
  return stored;
}
