import { aBoard } from '@focus/client/test/boards/builders';
import { accountOf, syncAll } from '@focus/client/test/test-device';
import { screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { aSignedInApp, show } from '../test-app';
import { server, world } from '../world';

export const mockHaptic = jest.fn(async () => {});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: (style) => mockHaptic(style),
  performAndroidHapticsAsync: (type) => mockHaptic(type),
}));
beforeEach(() => mockHaptic.mockClear());

export const inColumn = async (name: string) =>
  within(await screen.findByLabelText(`${name} column`));

/** Opens a new board of the user's own. `arrange` runs before it shows. */
export async function openBoard(cards, arrange = async (_device, _board) => {}) {
  const app = await aSignedInApp();
  const board = await aBoard(app.device, cards);
  await arrange(app.device, board);
  await app.device.sync.now();

  await show(app, `/board/${board.boardId}`);
  await inColumn('To Do');
  return { device: app.device, board };
}

/** The app of a plain member, and the device of the board's admin. */
export async function aMembersApp(cards?) {
  const admin = await world.aDevice({ name: 'theo' });
  const board = await aBoard(admin, cards);
  await admin.sync.now();

  const app = await aSignedInApp();
  await server.addMember({ boardId: board.boardId, userId: accountOf(app.device).userId });
  await syncAll(admin, app.device);
  return { app, admin, board };
}

// Jest lays nothing out. The columns are those of a 390-point phone, and FlashList's own test
// set-up makes every card 100 points tall.
const COLUMN_X = { 'To Do': 150, Doing: 360 };
export const onCard = (column: string, index: number) => ({
  x: COLUMN_X[column],
  y: 96 + 100 * index,
});
export const onHeader = (column: string) => ({ x: COLUMN_X[column], y: 20 });

export const nextFrame = () => new Promise(requestAnimationFrame);

/** A long press, through gesture-handler. */
export async function holdAt(point) {
  const gesture = createGestureController('board-drag');
  gesture.begin(point);
  gesture.activate(point);
  await nextFrame();

  return {
    async moveTo(next) {
      gesture.update(next);
      await nextFrame();
    },
    letGo: () => gesture.end(),
    getInterrupted: () => gesture.cancel(),
  };
}

export async function drag(from, to) {
  const finger = await holdAt(from);
  await finger.moveTo(to);
  finger.letGo();
}

export function dragGrip(rowId: string, translationY: number) {
  const gesture = createGestureController(`grip-${rowId}`);
  gesture.begin();
  gesture.activate();
  gesture.update({ translationY });
  gesture.end();
}
