import {
  addEntry,
  businessProfile,
  clientById,
  clientList,
  createClient,
  editClient,
  editProject,
  ownedProject,
  ownedWorkspaces,
  projectList,
  receivedInvitations,
  setClientArchived,
} from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { shareWorkspace, userIdOf } from '@focus/client/test/members/builders';
import { accountOf, goOffline } from '@focus/client/test/test-device';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp, GERMAN, show } from '../test-app';
import { fillIn, press } from '../user';
import { world } from '../world';
import { A_LOGO } from './stand-ins';

const expectStored = (device, query, expected) =>
  waitFor(async () => expect(await device.read(query)).toMatchObject(expected));

/** A client at 80 an hour, with 2.5 unbilled hours on one project. */
async function aFreelancer() {
  const app = await aSignedInApp();
  const { device } = app;
  const board = await aBoardWithCard(device);
  const { projectId } = board;

  const clientId = await createClient(device, {
    name: 'Paper Otter',
    currency: 'EUR',
    defaultRate: '80',
  });
  await editProject(device, projectId, { clientId });
  await addEntry(device, {
    projectId,
    task: 'Checkout',
    start: '2027-03-10T09:00:00.000Z',
    durationSec: 9000,
  });
  return { app, device, clientId, ...board };
}

describe('clients', () => {
  test('a rate typed as 80,50 on a German phone is 80.50', async () => {
    const app = await aSignedInApp({ locale: GERMAN });
    await show(app, '/more/clients');

    await press('Add client');
    await fillIn('Client name', 'Paper Otter');
    await fillIn('Hourly rate', '80,50');
    await press('Save client');

    expect(await screen.findByText(/80,50\s€\/h/)).toBeVisible();
    await expectStored(app.device, clientList(), [{ defaultRate: '80.50', currency: 'EUR' }]);
  });

  test('a negative rate gets a message, and stays as typed', async () => {
    const { app, clientId } = await aFreelancer();
    await show(app, `/client/${clientId}`);

    await fillIn('Hourly rate', '-5');
    await press('Save client');

    expect(await screen.findByText('Enter a rate of 0 or more')).toBeVisible();
    expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('-5');
  });

  test('changing the rate says how much unbilled time it reprices', async () => {
    const { app, clientId } = await aFreelancer();
    await show(app, `/client/${clientId}`);

    await fillIn('Hourly rate', '95');

    expect(await screen.findByText('This reprices 2h 30m of unbilled time.')).toBeVisible();
  });

  test('saving keeps what was changed elsewhere while the form was open', async () => {
    const { app, device, clientId } = await aFreelancer();
    await show(app, `/client/${clientId}`);
    await press('15 min', 'radio');

    await editClient(device, clientId, { defaultRate: '99' });
    await press('Save client');

    await expectStored(device, clientById(clientId), { incrementMin: 15, defaultRate: '99' });
  });

  test('an archived client is found under Archived, and can come back', async () => {
    const { app, device, clientId } = await aFreelancer();
    await setClientArchived(device, clientId, true);
    await show(app, '/more/clients');
    await screen.findByText(/All are archived/);

    await press('Archived', 'radio');
    await press(/Paper Otter/);
    await press('Unarchive client');

    await expectStored(device, clientById(clientId), { archivedAt: null });
  });

  test('someone who owns two businesses picks one for a new client', async () => {
    const [app, jun] = await Promise.all([aSignedInApp(), world.aDevice({ name: 'jun' })]);
    await world.advance(1000);
    await shareWorkspace(jun, app.device);
    await show(app, '/client/new');

    await press('Business: Mara’s business');
    await press('Jun’s business', 'radio');
    await fillIn('Client name', 'Moonmoth');
    await fillIn('Hourly rate', '70');
    await press('Save client');

    await expectStored(jun, clientList(), [{ name: 'Moonmoth' }]);
  });
});

describe('projects', () => {
  test("the form saves a colour, the billable default and a person's rate", async () => {
    const { app, device, boardId, projectId } = await aFreelancer();
    const theo = await world.aTeammate(device, boardId);
    await show(app, `/project/${projectId}`);

    await press('Green', 'radio');
    await fireEvent(screen.getByLabelText('Billable'), 'valueChange', false);
    await fillIn('Theo’s hourly rate', '60');
    await press('Save project');

    await expectStored(device, ownedProject(projectId), {
      color: 4,
      isBillable: false,
      personRates: { [userIdOf(theo)]: '60', [userIdOf(device)]: null },
    });
  });

  test("changing a project's rate says how much unbilled time it reprices", async () => {
    const { app, projectId } = await aFreelancer();
    await show(app, `/project/${projectId}`);

    await fillIn('Project rate', '100');

    expect(await screen.findByText('This reprices 2h 30m of unbilled time.')).toBeVisible();
  });

  test("changing a board's client says how much unbilled time it repriced", async () => {
    const { app, device, boardId } = await aFreelancer();
    await createClient(device, { name: 'Tin Heron', currency: 'EUR', defaultRate: '110' });
    await show(app, `/board/${boardId}/settings`);

    await press('Client: Paper Otter');
    await press(/Tin Heron/, 'radio');

    expect(await screen.findByText('Repriced 2h 30m of unbilled time')).toBeOnTheScreen();
  });

  test('a new project can be given a new client on the way', async () => {
    const app = await aSignedInApp();
    await show(app, '/more/projects');

    await press('Add project');
    await fillIn('Project name', 'Workshops');
    await press('Client: No client');
    await fillIn('Client name', 'Tin Heron');
    await fillIn('Hourly rate', '110');
    await press('Save client');
    await screen.findByLabelText('Client: Tin Heron');
    await press('Save project');

    await expectStored(app.device, projectList(), [{ name: 'Workshops', clientName: 'Tin Heron' }]);
  });
});

describe('the business profile', () => {
  async function aProfile() {
    const app = await aSignedInApp();
    const [{ id }] = await app.device.read(ownedWorkspaces());
    return {
      device: app.device,
      showProfile: () => show(app, '/more/business'),
      expectProfile: (expected) => expectStored(app.device, businessProfile(id), expected),
    };
  }

  test('offers someone who works alone no choice of business', async () => {
    await (await aProfile()).showProfile();

    await screen.findByText('Mara (you)');

    expect(screen.queryByLabelText(/^Business:/)).toBeNull();
    expect(screen.queryByText(/workspace/i)).toBeNull();
  });

  test('saves as it is filled in', async () => {
    const { showProfile, expectProfile } = await aProfile();
    await showProfile();

    await fillIn('Business name', 'Quill Studio');
    await press('Add logo');
    await press('Time zone: Europe/Berlin');
    await fillIn('Search', 'new york');
    await press(/America\/New York/, 'radio');

    await expectProfile({
      businessName: 'Quill Studio',
      logo: A_LOGO,
      timeZone: 'America/New_York',
    });
  });

  test('asks for the next number when it is in doubt', async () => {
    const { device, showProfile, expectProfile } = await aProfile();
    await goOffline(device);
    await device.store.db.updateTable('workspaces').set({ isNumberConfirmed: false }).execute();
    await showProfile();

    await press('Check');
    await fillIn('Next number', '42');
    await press('Confirm number');

    await expectProfile({ nextInvoiceNumber: 42, isNumberConfirmed: true });
  });

  test('invites a second owner', async () => {
    const [{ showProfile }, jun] = await Promise.all([aProfile(), world.aDevice({ name: 'jun' })]);
    await showProfile();

    await press('Add an owner');
    await fillIn('Their email', accountOf(jun).email);
    await press('Send invite');

    await expectStored(jun, receivedInvitations(), [
      { role: 'owner', teamName: 'Mara’s business' },
    ]);
  });

  test('removes a second owner after asking', async () => {
    const [{ device, showProfile }, jun] = await Promise.all([
      aProfile(),
      world.aDevice({ name: 'jun' }),
    ]);
    await shareWorkspace(device, jun);
    await showProfile();

    await press('Remove Jun as an owner');
    await press('Remove owner');

    await expectStored(jun, ownedWorkspaces(), [{ label: 'Jun’s business' }]);
  });
});
