import { editHealthGoals, healthGoals, trashCard } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { createFakeHealthStore } from '@focus/client/test/triggers/fake-health-store';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { GERMAN, show } from '../test-app';
import { standInNotifications, timerStandIns } from '../timer/stand-ins';
import { fillIn, press } from '../user';
import { server } from '../world';
import { aPhone, STEPS } from './a-phone';

/** Testing Library finds only iOS's switch by its role. Android's calls its value `on`. */
const findSwitch = (label: string, isOn: boolean) =>
  waitFor(() => {
    const toggle = screen.getByLabelText(label);
    expect(toggle.props.on ?? toggle.props.value).toBe(isOn);
    return toggle;
  });

async function chooseCard(title: RegExp) {
  await press('Card: Choose');
  await press(title);
}

describe('creating a trigger', () => {
  async function startStepGoal(overrides = {}) {
    const phone = await aPhone({ health: createFakeHealthStore(), ...overrides });
    await editHealthGoals(phone.device, { steps: 6500 });
    await show(phone, '/more/triggers');
    await press('New trigger');
    await press(/Step goal/);
    return phone;
  }

  async function submitStepGoal(overrides?) {
    const phone = await startStepGoal(overrides);
    await fillIn('Steps', '5,000');
    await chooseCard(/Checkout flow/);
    await press('Create trigger');
    return phone;
  }

  test('starts from the goal in Settings', async () => {
    await startStepGoal();

    expect(await screen.findByLabelText('Steps')).toHaveDisplayValue('6500');
  });

  test('explains what is read before the system asks', async () => {
    const { health } = await submitStepGoal();

    expect(await screen.findByText('This trigger reads your steps')).toBeVisible();
    expect([health.requests, health.reads]).toEqual([[], []]);
  });

  test('asks for that one data type, and lists the trigger as on', async () => {
    const { health } = await submitStepGoal();

    await press('Continue');

    expect(await findSwitch('5,000 steps reached', true)).toBeVisible();
    expect(health.requests).toEqual(['steps']);
  });

  test('keeps the trigger, turned off, when access is refused', async () => {
    const { health } = await submitStepGoal();
    health.grants = false;

    await press('Continue');

    expect(await screen.findByText('Health access needed')).toBeVisible();
    expect(await findSwitch('5,000 steps reached', false)).toBeVisible();
  });

  test('says that it cannot prompt when notifications are refused', async () => {
    const notifications = standInNotifications({ permission: 'undetermined', answer: 'denied' });
    await submitStepGoal({ timer: timerStandIns({ notifications }) });

    await press('Continue');

    expect(await screen.findByText(/Notifications are off/)).toBeVisible();
    expect(await notifications.permission()).toBe('denied');
  });

  test('names what is wrong with each field', async () => {
    await startStepGoal();
    await fillIn('Steps', 'many');

    await press('Create trigger');

    expect(await screen.findByText('Enter a whole number from 100 to 100000')).toBeVisible();
    expect(screen.getByText('Choose the card to focus on')).toBeVisible();
  });

  test('without a health store offers only a time of day', async () => {
    await show(await aPhone({ health: null }), '/more/triggers');
    await press('New trigger');
    await fillIn('Time', '2.30 pm');
    await press('Friday', 'checkbox');
    await press('Daily brief', 'radio');

    await press('Create trigger');

    expect(await findSwitch('Mon, Tue, Wed, Thu at 14:30', true)).toBeVisible();
  });
});

describe('a trigger in the list', () => {
  async function showSteps(change = async (phone) => {}) {
    const phone = await aPhone();
    await phone.addTrigger(STEPS);
    await change(phone);
    await phone.backgroundChecks.run();
    await show(phone, '/more/triggers');
    return phone;
  }

  const revoke = async ({ health }) => health.permitted.clear();

  test('can be given another threshold', async () => {
    await showSteps();
    await press(/5,000 steps reached/);
    await fillIn('Steps', '12000');

    await press('Save');

    expect(await findSwitch('12,000 steps reached', true)).toBeVisible();
  });

  test('can be deleted, and brought back', async () => {
    await showSteps();
    await press(/5,000 steps reached/);
    await press('Delete trigger');
    await screen.findByRole('heading', { name: 'Get a nudge to focus' });

    await press('Undo');

    expect(await findSwitch('5,000 steps reached', true)).toBeVisible();
  });

  test('whose access was revoked asks again when it is turned on', async () => {
    const { health } = await showSteps(revoke);
    await screen.findByText('Health access needed');

    await fireEvent(await findSwitch('5,000 steps reached', false), 'valueChange', true);
    await press('Continue');

    expect(await findSwitch('5,000 steps reached', true)).toBeVisible();
    expect(health.requests).toEqual(['steps']);
  });

  test("leads to the store's settings when access is refused again", async () => {
    const { health } = await showSteps(revoke);
    health.grants = false;
    await press('Allow');
    await press('Continue');

    await press('Open Test Health');

    expect(health.timesSettingsOpened).toBe(1);
  });

  test('that has seen no data in a store that hides denials leads to its settings', async () => {
    const { health } = await showSteps(async ({ health }) => (health.hidesDenial = true));
    await press('Settings');

    await press('Open Test Health');

    expect(health.timesSettingsOpened).toBe(1);
  });

  test('whose card is gone takes another', async () => {
    await showSteps(async ({ device, cardId }) => {
      await trashCard(device, cardId);
      await aBoardWithCard(device, { title: 'Cup sleeve' });
    });
    await press('Choose another');
    await chooseCard(/Cup sleeve/);

    await press('Save');

    expect(await screen.findByRole('button', { name: /steps reached.*Cup sleeve/ })).toBeVisible();
  });
});

describe('More', () => {
  test('saves a health goal typed with a decimal comma', async () => {
    const phone = await aPhone({ locale: GERMAN });
    await show(phone, '/more');
    await press('Health goals');

    await fillIn('Hours of sleep', '7,5');
    await fireEvent(screen.getByLabelText('Hours of sleep'), 'blur');

    await waitFor(async () =>
      expect((await phone.device.read(healthGoals())).sleepHours).toBe(7.5),
    );
  });

  test("links to the server's privacy page", async () => {
    await show(await aPhone(), '/more');

    await press('Privacy');

    expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/privacy`);
  });
});
