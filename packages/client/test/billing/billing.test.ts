import { HOUR_MS } from '@focus/domain';
import { anEmail } from '@focus/server/test/addresses';
import { describe, expect, test } from 'vitest';

import {
  addEntry,
  clientById,
  createClient,
  createProject,
  editClient,
  editProject,
  invite,
  ownedProject,
  ownedWorkspaces,
  pricedUnbilledTime,
  removeOwner,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { shareWorkspace, userIdOf } from '../members/builders.ts';
import { goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';

const { aDevice, anotherDeviceOf, aTeammate, server } = await worldForFile();

async function aBusiness() {
  const mara = await aDevice();
  const clientId = await createClient(mara, {
    name: 'Paper Otter',
    currency: 'EUR',
    defaultRate: '80',
  });
  const projectId = await createProject(mara, { name: 'Storefront', clientId });
  return { mara, clientId, projectId };
}

const anHourOn = (projectId, fields = {}) => ({
  projectId,
  task: 'Checkout',
  start: '2027-03-11T07:00:00.000Z',
  durationSec: 3600,
  ...fields,
});

test("no rate, client or owner row reaches the device of a board's member or admin", async () => {
  const { mara, clientId } = await aBusiness();
  const { boardId, projectId, workspaceId } = await aBoardWithCard(mara);
  const member = await aTeammate(mara, boardId);

  // One of them hears of these live, and the other joins afterwards.
  await editProject(mara, projectId, {
    clientId,
    hourlyRate: '90',
    personRates: { [userIdOf(member)]: '60' },
  });
  await invite(mara, { teamId: workspaceId, role: 'owner', email: anEmail('jun') });
  const admin = await aTeammate(mara, boardId, { name: 'ines', role: 'admin' });
  await member.sync.now();

  for (const table of [
    'workspaces',
    'owners',
    'owner_invitations',
    'clients',
    'project_terms',
    'person_rates',
  ]) {
    const mentionsBusiness = async (device) =>
      JSON.stringify(await rowsOf(device, table)).includes(workspaceId);
    expect(await Promise.all([mara, member, admin].map(mentionsBusiness)), table).toEqual([
      true,
      false,
      false,
    ]);
  }
});

describe('rates', () => {
  test("a person's rate set on two offline devices ends as the later one", async () => {
    const { mara, projectId } = await aBusiness();
    await goOffline(mara);
    const laptop = await anotherDeviceOf(mara);
    await editProject(mara, projectId, { personRates: { [userIdOf(mara)]: '100' } });
    await server.advance(1000);
    await editProject(laptop, projectId, { personRates: { [userIdOf(mara)]: '110' } });
    await laptop.sync.now();

    await goOnline(mara);

    expect((await mara.read(ownedProject(projectId))).people).toMatchObject([
      { hourlyRate: '110' },
    ]);
  });

  test('a rate keeps its digits on the way through the server', async () => {
    const { mara, clientId } = await aBusiness();

    await editClient(mara, clientId, { currency: 'BHD', defaultRate: '12.4350' });
    await mara.sync.now();

    expect((await mara.read(clientById(clientId))).defaultRate).toBe('12.4350');
  });

  test('billable unbilled time comes with each rate that prices it', async () => {
    const { mara, clientId, projectId } = await aBusiness();
    await editProject(mara, projectId, {
      hourlyRate: '90',
      personRates: { [userIdOf(mara)]: '120' },
    });

    await addEntry(mara, anHourOn(projectId));
    await addEntry(mara, anHourOn(projectId, { isBillable: false }));

    expect(await mara.read(pricedUnbilledTime({ clientId }))).toMatchObject([
      { durationSec: 3600, client: { defaultRate: '80' }, projectRate: '90', personRate: '120' },
    ]);
  });
});

describe('owners', () => {
  async function aPartnership() {
    const [business, jun] = await Promise.all([aBusiness(), aDevice({ name: 'jun' })]);
    await addEntry(business.mara, anHourOn(business.projectId));
    return { ...business, jun, workspaceId: await shareWorkspace(business.mara, jun) };
  }

  test("a second owner gets the clients and everyone's time", async () => {
    const { jun } = await aPartnership();

    expect(await rowsOf(jun, 'clients')).toMatchObject([{ name: 'Paper Otter' }]);
    expect(await rowsOf(jun, 'sessions')).toMatchObject([{ task: 'Checkout' }]);
  });

  test("a removed owner's device loses the clients and the others' time by itself", async () => {
    const { mara, jun, workspaceId } = await aPartnership();

    await removeOwner(mara, { workspaceId, userId: userIdOf(jun) });

    for (const table of ['clients', 'project_terms', 'sessions']) {
      await expect.poll(() => rowsOf(jun, table)).toEqual([]);
    }
  });

  test('someone who leaves their only workspace gets a new one', async () => {
    const { mara, workspaceId } = await aPartnership();

    await removeOwner(mara, { workspaceId, userId: userIdOf(mara) });

    const owned = await mara.read(ownedWorkspaces());
    expect(owned).toHaveLength(1);
    expect(owned[0].id).not.toBe(workspaceId);
  });

  test("a former owner's late time is kept up to the removal, as non-billable", async () => {
    const { mara, jun, workspaceId, projectId } = await aPartnership();
    await goOffline(jun);
    await removeOwner(mara, { workspaceId, userId: userIdOf(jun) });
    await server.advance(HOUR_MS);
    await addEntry(jun, anHourOn(projectId, { task: 'Late', start: '2027-03-11T08:40:00.000Z' }));

    await goOnline(jun);
    await syncAll(mara);

    const late = (await rowsOf(mara, 'sessions')).find(({ task }) => task === 'Late');
    expect(late).toMatchObject({ durationSec: 1200, isBillable: false });
  });
});
