import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { anApiPerson, creating, deleting, updating } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';

const server = await serverForFile();

const aTrigger = ({ userId, deviceId, serverTime }, condition = { type: 'wake' }) => ({
  id: randomUUID(),
  userId,
  condition,
  cardId: null,
  isEnabled: true,
  deviceId,
  lastFiredAt: null,
  createdAt: serverTime,
});

const anEvent = ({ userId, serverTime }, trigger) => ({
  id: randomUUID(),
  userId,
  triggerId: trigger.id,
  firedAt: serverTime,
  isMet: true,
});

async function maraWithTrigger() {
  const mara = await anApiPerson(server);
  const trigger = aTrigger(mara);
  await mara.push([creating('triggers', trigger)]);
  return { mara, trigger };
}

test('an event of your own trigger is accepted', async () => {
  const { mara, trigger } = await maraWithTrigger();

  const result = await mara.push([creating('trigger_events', anEvent(mara, trigger))]);

  expect(result.status).toBe('accepted');
});

test.each([
  ['add a trigger for you', ({ mara }) => creating('triggers', aTrigger(mara))],
  ['turn yours off', ({ trigger }) => updating('triggers', trigger, { isEnabled: false })],
  ['delete yours', ({ trigger }) => deleting('triggers', trigger)],
  ['fire yours as you', ({ mara, trigger }) => creating('trigger_events', anEvent(mara, trigger))],
  ['fire yours', ({ theo, trigger }) => creating('trigger_events', anEvent(theo, trigger))],
  ['set your goals', ({ mara }) => updating('health_goals', { id: mara.userId }, { steps: 100 })],
])('someone else cannot %s', async (_, writeFor) => {
  const { mara, trigger } = await maraWithTrigger();
  const theo = await anApiPerson(server);

  const result = await theo.push([writeFor({ mara, theo, trigger })]);

  expect(result.status).toBe('refused');
});

test('an event that carries a reading is refused', async () => {
  const { mara, trigger } = await maraWithTrigger();
  const event = { ...anEvent(mara, trigger), steps: 5200 };

  expect((await mara.push([creating('trigger_events', event)])).status).toBe('refused');
});

test.each([
  { type: 'stepsGoal', steps: 5000, counted: 5200 },
  { type: 'stepsGoal', steps: 0 },
  { type: 'stepsGoal' },
  { type: 'bloodPressure' },
  { type: 'timeOfDay', time: '24:00', weekdays: [1] },
  { type: 'timeOfDay', time: '09:00', weekdays: [] },
  { type: 'timeOfDay', time: '09:00', weekdays: [1, 1] },
])('a trigger with the condition %j is refused', async (condition) => {
  const mara = await anApiPerson(server);

  const result = await mara.push([creating('triggers', aTrigger(mara, condition))]);

  expect(result.status).toBe('refused');
});

test('the privacy page needs no sign-in', async () => {
  const response = await fetch(`${server.url}/privacy`);

  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(await response.text()).toContain('<h1>Privacy</h1>');
});
