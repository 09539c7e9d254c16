import { pauseTimer, startFocus, stopTimer } from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { accountOf } from '@focus/client/test/test-device';

import { expect, signIn, test } from './fixtures.ts';

const timerBarOn = (page) => page.getByRole('button', { name: /^Checkout flow \d\d:\d\d$/ });

async function aFocusOnThePhone({ page, server, world }) {
  const phone = await world.aDevice();
  const { cardId } = await aBoardWithCard(phone);
  await startFocus(phone, cardId);
  await signIn(page, server, accountOf(phone).email);
  await timerBarOn(page).waitFor();
  return phone;
}

test('a run from the phone shows in the browser, and stops from there', async ({
  page,
  server,
  world,
}) => {
  const phone = await aFocusOnThePhone({ page, server, world });

  await timerBarOn(page).click();
  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect.poll(() => phone.timer.view.getState().state.status).toBe('stopped');
});

test("the tab's title shows the timer on every screen, until it stops", async ({
  page,
  server,
  world,
}) => {
  const phone = await aFocusOnThePhone({ page, server, world });
  await expect(page).toHaveTitle(/^24:\d\d Focus · Checkout flow$/);

  await pauseTimer(phone);
  await page.getByRole('button', { name: 'Resume timer' }).waitFor();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveTitle(/^24:\d\d Paused · Checkout flow$/);

  await stopTimer(phone);
  await expect(page).toHaveTitle('More · Focus Timer Invoicing');
});

test('the browser notifies at the end of the focus', async ({ page, server, world }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    window.notified = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.notified.push(title);
      }
    };
  });
  await aFocusOnThePhone({ page, server, world });

  await page.clock.fastForward('25:00');

  await expect.poll(() => page.evaluate(() => window.notified)).toEqual(['Focus done']);
});
