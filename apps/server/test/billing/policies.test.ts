import { randomUUID } from 'node:crypto';

import { newClient, personRateId } from '@focus/domain';
import { expect, test } from 'vitest';

import { anApiBoard, anApiPerson, creating, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

// Every write here is refused, so the tests can share two people.
const server = await serverForFile();
const [mara, theo] = await Promise.all([anApiPerson(server), anApiPerson(server)]);
const { board, project, terms } = await anApiBoard(mara);
await server.addMember({ boardId: board.id, userId: theo.userId, role: 'admin' });

const workspace = { id: mara.workspaceId };
const aClientOf = ({ workspaceId }) => newClient({ id: randomUUID(), workspaceId, name: 'Otter' });
const theoRate = {
  id: personRateId(project.id, theo.userId),
  workspaceId: mara.workspaceId,
  projectId: project.id,
  userId: theo.userId,
  hourlyRate: '500',
};

test.each([
  ['set their own rate', creating('person_rates', theoRate)],
  ["set the project's rate", updating('project_terms', terms, { hourlyRate: '1' })],
  ['edit the project', updating('projects', project, { isBillable: false })],
  ['add a client', creating('clients', aClientOf(mara))],
  [
    'edit the business profile',
    updating('workspaces', workspace, { paymentInstructions: 'Pay Theo' }),
  ],
])("a board's admin who is no owner cannot %s", async (_deed, write) => {
  expect((await theo.push([write])).reason).toBe('Only an owner of the business can do that.');
});

test("a person's rate cannot name another business's project", async () => {
  const result = await theo.push([
    creating('person_rates', { ...theoRate, workspaceId: theo.workspaceId }),
  ]);

  expect(result.reason).toBe("Choose one of this business's projects.");
});

test("a project cannot bill another business's client", async () => {
  const client = aClientOf(theo);
  await theo.push([creating('clients', client)]);

  const result = await mara.push([updating('project_terms', terms, { clientId: client.id })]);

  expect(result.reason).toBe("Choose one of this business's clients.");
});

test("a person's rate under any other id is refused", async () => {
  const result = await mara.push([creating('person_rates', { ...theoRate, id: randomUUID() })]);

  expect(result.reason).toBe('A person has one rate on a project.');
});

test('a device cannot put the next invoice number in doubt', async () => {
  const result = await mara.push([updating('workspaces', workspace, { isNumberConfirmed: false })]);

  expect(result.reason).toBe('Only restoring a backup puts the next invoice number in doubt.');
});
