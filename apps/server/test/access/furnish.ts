import { randomUUID } from 'node:crypto';

import { draftFingerprint, newClient, personRateId, priceDraft } from '@focus/domain';
import { expect } from 'vitest';

import { anEmail } from '../addresses.ts';
import { anApiBoard, creating, updating } from '../api-person.ts';
import { TEST_START } from '../test-clock.ts';
import { anAction, aRunOn } from '../timer/builders.ts';

export const AN_EMAIL = { kind: 'invoice', recipient: anEmail(), ccEmails: [], message: '' };

export async function mustPush(person, writes) {
  expect(await person.push(writes)).toMatchObject({ status: 'accepted' });
}

export async function mustCall(person, path: string, body?) {
  const reply = await person.call(path, body);
  expect(reply).toMatchObject({ status: 200 });
  return reply.body;
}

async function mustCreate(person, rowsByTable) {
  await mustPush(
    person,
    Object.entries(rowsByTable).map(([table, row]) => creating(table, row)),
  );
  return rowsByTable;
}

export const anEntryOn = ({ boards: board, cards: card }, { userId }) => ({
  id: randomUUID(),
  workspaceId: board.workspaceId,
  userId,
  projectId: board.projectId,
  boardId: board.id,
  cardId: card.id,
  task: card.title,
  start: '2027-03-10T09:00:00.000Z',
  durationSec: 3600,
  note: '',
  isBillable: false,
  source: 'manual',
  isEdited: false,
  invoiceId: null,
  isBilledElsewhere: false,
  importId: null,
});

export const requestToIssue = ({ drafts: draft, clients: client }) => ({
  seen: draftFingerprint(draft, priceDraft(draft, client, [])),
  email: AN_EMAIL,
});

/** Fills the owner's business as the app would, and returns one row for each table that it wrote. */
export async function furnish(server, { owner, member }) {
  const { project, terms, board, column, card } = await anApiBoard(owner);
  await server.addMember({ boardId: board.id, userId: member.userId });
  const rows = {
    projects: project,
    project_terms: terms,
    boards: board,
    columns: column,
    cards: card,
  };

  return { ...rows, ...(await addMoney(owner, rows, member)), ...(await addWork(member, rows)) };
}

async function addMoney(owner, { projects: project }, { userId }) {
  const { workspaceId } = owner;
  const client = newClient({ id: randomUUID(), workspaceId, name: 'Paper Otter' });
  const fee = { id: randomUUID(), kind: 'item', description: 'Fee', quantity: '1', rate: '10' };
  const rows = await mustCreate(owner, {
    clients: client,
    person_rates: {
      id: personRateId(project.id, userId),
      workspaceId,
      projectId: project.id,
      userId,
      hourlyRate: '80',
    },
    drafts: {
      id: randomUUID(),
      workspaceId,
      clientId: client.id,
      periodFrom: '2027-03-01',
      periodTo: '2027-03-11',
      dueDate: null,
      reference: '',
      notes: '',
      taxKind: 'standard',
      taxPct: '0',
      taxReason: '',
      hasTimeList: false,
      manualLines: [fee],
      rewordedTasks: [],
      leftOutTasks: [],
      createdAt: TEST_START,
    },
  });
  await mustPush(owner, [updating('workspaces', { id: workspaceId }, { businessName: 'Quill' })]);

  // An invoice with a payment cannot be voided, so the payment has an invoice of its own.
  const [invoiceId, paidId] = [randomUUID(), randomUUID()];
  for (const id of [invoiceId, paidId]) {
    await mustCreate(owner, { drafts: { ...rows.drafts, id } });
    await mustCall(owner, `/api/drafts/${id}/issue`, requestToIssue(rows));
  }
  const paid = { workspaceId, invoiceId: paidId, amount: '5', paidOn: '2027-03-11', note: '' };
  const file = { workspaceId, source: 'toggl', fileName: 'a.csv', totalCount: 1 };

  return {
    ...rows,
    ...(await mustCreate(owner, { payments: { id: randomUUID(), ...paid } })),
    workspaces: { id: workspaceId },
    invoices: { id: invoiceId },
    imports: { id: (await mustCall(owner, '/api/imports/start', file)).importId },
  };
}

function addWork(member, rows) {
  const { userId, deviceId } = member;
  const { boards: board, cards: card } = rows;
  const run = aRunOn({ board, card, member });
  const triggerId = randomUUID();

  return mustCreate(member, {
    subtasks: {
      id: randomUUID(),
      boardId: board.id,
      cardId: card.id,
      title: 'Address form',
      position: 'a0',
      doneAt: null,
      doneBy: null,
    },
    sessions: anEntryOn(rows, member),
    runs: run,
    run_actions: anAction(run, 'resume'),
    triggers: {
      id: triggerId,
      userId,
      condition: { type: 'wake' },
      cardId: card.id,
      isEnabled: true,
      deviceId,
      lastFiredAt: null,
      createdAt: TEST_START,
    },
    trigger_events: { id: randomUUID(), userId, triggerId, firedAt: TEST_START, isMet: true },
  });
}
