import { aBoardWithCard } from '@focus/client/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { aSignedInApp } from '../test-app';
import { timerStandIns } from './stand-ins';

/** A signed-in app with one card, and no screen yet. */
export async function anAppWithCard(timerAdapters = {}, card = {}) {
  const app = await aSignedInApp({ timer: timerStandIns(timerAdapters) });
  return { ...app, ...(await aBoardWithCard(app.device, card)) };
}

export const timerOf = (app) => app.device.timer.view.getState();

export const expectDigits = (digits: string) =>
  waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(digits));

/** By the real clock, which is the one that the system draws countdowns and sounds alarms by. */
export const minutesUntil = (time) => Math.round((time - Date.now()) / 60_000);
