import { expect, test } from 'vitest';

import {
  applyWidgetTicks,
  cardById,
  moveCard,
  pickWidgetProject,
  widgetCards,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { worldForFile } from '../world-for-file.ts';

const { aDevice, restart } = await worldForFile();

const TODAY = '2027-03-11';
const columnOf = async (device, cardId) => (await device.read(cardById(cardId))).columnId;

test('a tick that is handed over again after a restart does not finish the card again', async () => {
  const device = await aDevice();
  const { cardId, columnIds } = await aBoardWithCard(device);
  const ticks = [{ id: 'first', cardId, isDone: true }];
  await applyWidgetTicks(device, ticks);
  await moveCard(device, cardId, { columnId: columnIds[1] });
  const restarted = await restart(device);

  await applyWidgetTicks(restarted, ticks);

  expect(await columnOf(restarted, cardId)).toBe(columnIds[1]);
});

test('a tick on a card that is gone does not hold up the next', async () => {
  const device = await aDevice();
  const { cardId, columnIds } = await aBoardWithCard(device);

  await applyWidgetTicks(device, [
    { id: 'first', cardId: device.newId(), isDone: true },
    { id: 'second', cardId, isDone: true },
  ]);

  expect(await columnOf(device, cardId)).toBe(columnIds[2]);
});

test('with no project picked, the widget has the cards of all', async () => {
  const device = await aDevice();
  const { projectId } = await aBoardWithCard(device, { dueDate: TODAY });
  await aBoardWithCard(device, { name: 'Brand', title: 'Logo', dueDate: TODAY });
  await pickWidgetProject(device, projectId, true);

  await pickWidgetProject(device, projectId, false);

  expect(await device.read(widgetCards({ from: TODAY, to: TODAY }))).toMatchObject({
    cards: [{ title: 'Checkout flow' }, { title: 'Logo' }],
    projectCount: 2,
  });
});
