import {
  addCard,
  addSubtask,
  editCard,
  editTimerSettings,
  startFocus,
  startStopwatch,
  tickSubtask,
  timerSettings,
} from '@focus/client';
import { aBoardWithCard } from '@focus/client/test/builders';
import { accountOf, goOffline, goOnline, rowsOf, syncAll } from '@focus/client/test/test-device';
import { durationsOn } from '@focus/client/test/timer/durations';
import { hours, minutes, seconds } from '@focus/server/test/test-clock';
import { screen, waitFor } from '@testing-library/react-native';

import { show } from '../test-app';
import { fillIn, openTab, press } from '../user';
import { server, world } from '../world';
import { elementsRedrawnBy } from './redraws';
import { standInNotifications } from './stand-ins';
import { anAppWithCard, expectDigits, timerOf } from './timer-app';

async function aFocusOnScreen(url = '/timer', timerAdapters = {}) {
  const app = await anAppWithCard(timerAdapters);
  await startFocus(app.device, app.cardId);
  await show(app, url);
  await screen.findByText('25:00');
  return app;
}

describe('the timer', () => {
  test("a one-minute focus ends up in the timesheet, under the card's project", async () => {
    const app = await anAppWithCard();
    await editTimerSettings(app.device, { focusMin: 1 });
    await show(app, `/timer?cardId=${app.cardId}`);
    await press('Start focus');
    await screen.findByRole('button', { name: 'Pause' });

    await world.advance(minutes(1));
    await press('Close timer');
    await screen.findByRole('button', { name: 'Create board' });
    await openTab('Time');

    expect(
      await screen.findByRole('button', { name: /Checkout flow.*Storefront.*1m/ }),
    ).toBeVisible();
  });

  test('a session finished offline is uploaded once, even when the first reply is lost', async () => {
    const app = await anAppWithCard();
    await goOffline(app.device);
    await show(app, `/timer?cardId=${app.cardId}`);
    await press('Start focus');
    await screen.findByRole('button', { name: 'Pause' });
    await world.advance(minutes(25));
    await screen.findByText('25m logged');

    app.device.adapters.network.loseNextReply('/api/sync/push');
    await Promise.allSettled([goOnline(app.device)]);
    await app.device.sync.now();

    expect(await durationsOn(await world.anotherDeviceOf(app.device))).toEqual([1500]);
  });

  test('stands still while it is paused', async () => {
    await aFocusOnScreen();
    await world.advance(minutes(10));
    await press('Pause');
    await screen.findByText('Paused');

    await world.advance(minutes(5));

    await expectDigits('15:00');
  });

  test('skipping the break starts the next cycle', async () => {
    await aFocusOnScreen();
    await world.advance(minutes(26));

    await press('Skip break');

    expect(await screen.findByText('Cycle 2 of 4')).toBeVisible();
  });

  test('after the break, the next focus waits for a tap', async () => {
    const app = await aFocusOnScreen();

    await world.advance(minutes(50));

    expect(await screen.findByRole('button', { name: 'Start focus' })).toBeVisible();
    expect(await rowsOf(app.device, 'runs')).toHaveLength(1);
  });

  test.each([
    [59, 'Under a minute, so nothing was logged'],
    [60, '1m logged'],
  ])('a stop at %i seconds says "%s"', async (elapsedSec, toast) => {
    await aFocusOnScreen();
    await world.advance(seconds(elapsedSec));

    await press('Stop');

    expect(await screen.findByText(toast)).toBeOnTheScreen();
  });

  test('its bar follows to another tab, and pauses it from there', async () => {
    const app = await aFocusOnScreen('/');
    await openTab('More');
    await screen.findByText('Timer lengths');

    await press('Pause timer');

    await waitFor(() => expect(timerOf(app).state.status).toBe('paused'));
  });

  test.each(['/timer', '/'])(
    'at %s, a second redraws only the digits and the ring',
    async (url) => {
      const app = await aFocusOnScreen(url);
      await app.device.sync.now();
      await passASecond('24:59');

      const redrawn = await elementsRedrawnBy(() => passASecond('24:58'));

      expect(redrawn.map(({ type }) => type).filter((type) => type !== 'View')).toEqual([
        expect.stringContaining('RNSVGSvgView'),
        'RNSVGGroup',
        'RNSVGCircle',
        'RNSVGCircle',
        'Text',
      ]);
    },
  );

  async function passASecond(digits: string) {
    await server.advance(seconds(1));
    await screen.findByText(digits);
  }
});

describe('starting on a second card', () => {
  async function aQuestion() {
    const app = await anAppWithCard();
    const { device, boardId, columnIds } = app;
    const secondId = await addCard(device, { boardId, columnId: columnIds[0], title: 'Search' });
    await startFocus(device, app.cardId);
    await show(app, `/timer?cardId=${secondId}`);
    await press('Start focus');
    await screen.findByText('Stop the current timer?');
    return app;
  }

  test('replaces the run once that is confirmed', async () => {
    const app = await aQuestion();

    await press('Stop and start');

    await waitFor(() => expect(timerOf(app).log.run.task).toBe('Search'));
  });

  test('leaves the run alone when that is declined', async () => {
    const app = await aQuestion();

    await press('Keep it');
    await app.device.sync.now();

    expect(await rowsOf(app.device, 'runs')).toMatchObject([{ task: 'Checkout flow' }]);
  });
});

describe('timer lengths', () => {
  test('save as they are typed', async () => {
    const app = await anAppWithCard();
    await show(app, '/timer-lengths');

    await fillIn('Focus, in minutes', '50');

    await waitFor(async () => expect((await app.device.read(timerSettings())).focusMin).toBe(50));
  });

  test('say what is allowed', async () => {
    await show(await anAppWithCard(), '/timer-lengths');

    await fillIn('Focus, in minutes', '2,5');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 240',
    );
  });
});

describe('a stopwatch that has run since 10:00, for twelve hours', () => {
  async function answerWith(time: string) {
    const app = await anAppWithCard();
    await startStopwatch(app.device, app.cardId);
    await world.advance(hours(12));
    await show(app);
    await fillIn('Finished at', time);
    await press('Save');
    return app;
  }

  test('records up to the end that its owner gives', async () => {
    const { device } = await answerWith('7:30 pm');

    await waitFor(async () => expect(await durationsOn(device)).toEqual([34_200]));
  });

  test('takes no end that is still to come', async () => {
    await answerWith('23:00');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a time that has passed');
  });
});

describe('with a teammate', () => {
  async function aTeam() {
    const app = await anAppWithCard();
    return { app, theo: await world.aTeammate(app.device, app.boardId) };
  }

  test('Join timer opens the timer with the time that they have left', async () => {
    const { app, theo } = await aTeam();
    await startFocus(theo, app.cardId);
    await world.advance(minutes(20));
    await show(app, `/card/${app.cardId}`);

    await press('Join timer');

    await expectDigits('05:00');
    expect(await screen.findByText('Timing with Theo')).toBeVisible();
  });

  test('their tick shows on the timer, with their name', async () => {
    const { app, theo } = await aTeam();
    const subtaskId = await addSubtask(app.device, app.cardId, 'Sketch guest checkout');
    for (const device of [app.device, theo]) await startFocus(device, app.cardId);
    await syncAll(app.device, theo);
    await show(app, '/timer');
    await screen.findByRole('checkbox', { checked: false });

    await tickSubtask(theo, subtaskId, true);

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Theo/);
  });

  test('only a change to a board that is not on screen makes a notification', async () => {
    const { app, theo } = await aTeam();
    const other = await aBoardWithCard(app.device, { name: 'Brand refresh' });
    await app.device.sync.now();
    await server.addMember({ boardId: other.boardId, userId: accountOf(theo).userId });
    await theo.sync.now();
    await show(app, `/board/${app.boardId}`);
    await screen.findByText('Checkout flow');

    for (const { cardId } of [app, other]) await editCard(theo, cardId, { priority: 2 });

    await waitFor(() =>
      expect(app.adapters.timer.notifications.shown).toMatchObject([
        { title: 'Brand refresh', url: `/board/${other.boardId}` },
      ]),
    );
  });
});

describe('notifications', () => {
  test('permission is asked for at the first Focus, which takes one tap on a card', async () => {
    const notifications = standInNotifications({ permission: 'undetermined' });
    const app = await anAppWithCard({ notifications });
    await show(app, `/board/${app.boardId}`);
    await screen.findByText('Checkout flow');
    expect(await notifications.permission()).toBe('undetermined');

    await press('Focus on Checkout flow');

    await waitFor(async () => expect(await notifications.permission()).toBe('granted'));
  });

  test('when they are denied, the timer runs under a banner', async () => {
    await aFocusOnScreen('/timer', {
      notifications: standInNotifications({ permission: 'denied' }),
    });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Notifications are off/);
  });

  test('a tap on one that starts the app opens its route', async () => {
    const app = await anAppWithCard();
    app.adapters.timer.notifications.tap({ url: `/timer?cardId=${app.cardId}` });

    await show(app);

    expect(await screen.findByRole('button', { name: 'Start focus' })).toBeVisible();
  });
});
