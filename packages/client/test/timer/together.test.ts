import { minutes } from '@focus/server/test/test-clock';
import { describe, expect, test } from 'vitest';

import {
  addSubtask,
  cardSubtasks,
  coTimers,
  deleteBoard,
  editCard,
  joinTimer,
  pauseTimer,
  purgeCard,
  removeMember,
  startFocus,
  startNextFocus,
  stopTimer,
  tickSubtask,
  trashCard,
  watchAlerts,
} from '../../src/index.ts';
import { accountOf, goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { durationsEverywhere } from './durations.ts';

const { server, anotherDeviceOf, advance, aTeam } = await worldForFile();

/** Mara owns the board, so her device shows Theo's sessions too. */

async function aFocusOf(name: 'mara' | 'theo') {
  const team = await aTeam();
  await startFocus(team[name], team.cardId);
  await syncAll(team.mara, team.theo);
  return team;
}

async function aSharedFocus() {
  const team = await aFocusOf('mara');
  await joinTimer(team.theo, team.cardId);
  await syncAll(team.theo, team.mara);
  return team;
}

async function purge({ mara, cardId }) {
  await trashCard(mara, cardId);
  await purgeCard(mara, cardId);
}

describe('timing together', () => {
  test('someone who joins at minute 20 of 25 gets five minutes', async () => {
    const { mara, theo, cardId } = await aFocusOf('mara');
    await advance(minutes(20));

    await joinTimer(theo, cardId);
    await advance(minutes(10));

    expect(await durationsEverywhere(mara, theo)).toEqual([[1500, 300], [300]]);
  });

  test("one person's pause leaves the other's time whole", async () => {
    const { mara, theo } = await aSharedFocus();
    await advance(minutes(5));

    await pauseTimer(mara);
    await advance(minutes(20));

    expect(await durationsEverywhere(theo)).toEqual([[1500]]);
  });

  test('a co-timer sees a tick, and who ticked, within two seconds', async () => {
    const { mara, theo, cardId } = await aSharedFocus();
    const subtaskId = await addSubtask(mara, cardId, 'Sketch guest checkout');
    await syncAll(mara, theo);

    await tickSubtask(mara, subtaskId, true);

    await expect
      .poll(() => theo.read(cardSubtasks(cardId)), { timeout: 2000 })
      .toMatchObject([{ doneBy: accountOf(mara).userId }]);
  });

  test('the next focus joins a co-timer who is already in theirs', async () => {
    const { mara, theo } = await aSharedFocus();
    await advance(minutes(26));
    await startNextFocus(mara);
    await advance(minutes(2));
    await syncAll(mara, theo);

    await startNextFocus(theo);

    expect(theo.timer.view.getState().log.run).toMatchObject({ cycle: 2, focusSec: 1380 });
  });

  test('joining a focus that is over says so', async () => {
    const { theo, cardId } = await aFocusOf('mara');
    await goOffline(theo);
    await advance(minutes(26));

    await expect(joinTimer(theo, cardId)).rejects.toThrow('That focus is over');
  });

  test('a session keeps the title of a card that was purged while it was timed offline', async () => {
    const { mara, theo, cardId } = await aTeam();
    await goOffline(theo);
    await startFocus(theo, cardId);
    await purge({ mara, cardId });
    await mara.sync.now();
    await advance(minutes(25));

    await goOnline(theo);
    await mara.sync.now();

    expect(await rowsOf(mara, 'sessions')).toMatchObject([
      { task: 'Checkout flow', durationSec: 1500 },
    ]);
  });
});

describe('who is timing now', () => {
  test("shows to the board's other members", async () => {
    const { mara, cardId } = await aFocusOf('theo');

    expect(await mara.read(coTimers())).toMatchObject([
      { cardId, focusEndsAt: '2027-03-11T09:25:00.000Z' },
    ]);
  });

  test("does not give away the run's id", async () => {
    const { mara, theo } = await aFocusOf('mara');

    const [timing] = await rowsOf(theo, 'timings');

    expect(Object.values(timing)).not.toContain(mara.timer.view.getState().log.run.id);
  });

  test.each([
    ['they pause', ({ theo }) => pauseTimer(theo)],
    ['they stop', ({ theo }) => stopTimer(theo)],
    ['their break ends', () => advance(minutes(30))],
    ['the card is purged', purge],
    [
      'they are removed',
      ({ mara, theo, boardId }) => removeMember(mara, { boardId, userId: accountOf(theo).userId }),
    ],
  ])('goes when %s', async (_name, happen) => {
    const team = await aFocusOf('theo');

    await happen(team);
    await syncAll(team.theo, team.mara);

    expect(await rowsOf(team.mara, 'timings')).toEqual([]);
  });

  test('goes when their account is deleted with the timer still running', async () => {
    const { mara, theo } = await aFocusOf('theo');
    const body = { email: accountOf(theo).email, lostBoardIds: [] };

    await theo.api.call({ path: '/api/account/delete', body });
    await mara.sync.now();

    expect(await rowsOf(mara, 'timings')).toEqual([]);
  });

  test('goes from the server with a deleted board', async () => {
    const { mara, boardId } = await aFocusOf('theo');

    await deleteBoard(mara, boardId);
    await mara.sync.now();

    const timings = server.services.db
      .selectFrom('timings')
      .selectAll()
      .where('boardId', '=', boardId);
    expect(await timings.execute()).toEqual([]);
  });
});

describe('alerts', () => {
  /** What the device shows from now on. */
  async function alertsOn(device) {
    const shown = [];
    watchAlerts(device, { isMuted: () => false, show: async (alert) => void shown.push(alert) });
    await untilLive(device);
    return shown;
  }

  /** Waits until an alert about no board, which shows nothing, gets through the socket. */
  async function untilLive(device) {
    const alert = { type: 'boardChanged', boardId: device.newId(), cardId: null };
    let isLive = false;
    const stop = device.sync.onAlert(({ boardId }) => (isLive ||= boardId === alert.boardId));

    await expect
      .poll(() => {
        server.services.events.publish([
          { type: 'alert', userId: accountOf(device).userId, alert },
        ]);
        return isLive;
      })
      .toBe(true);
    stop();
  }

  /** Alerts come in order, so any that was going to come has come once a later one has. */
  async function settled(...devices) {
    await syncAll(...devices);
    for (const device of devices) await untilLive(device);
    await syncAll(...devices);
  }

  test("a teammate's change names the board and the card", async () => {
    const { mara, theo, cardId } = await aTeam();
    const shown = await alertsOn(mara);

    await editCard(theo, cardId, { title: 'Guest checkout' });

    await expect
      .poll(() => shown)
      .toMatchObject([{ title: 'Storefront', body: 'A teammate changed “Guest checkout”.' }]);
  });

  test("a person's own change alerts none of their devices", async () => {
    const { theo, cardId } = await aTeam();
    const web = await anotherDeviceOf(theo);
    const shown = await alertsOn(web);

    await editCard(theo, cardId, { priority: 3 });
    await settled(theo, web);

    expect(shown).toEqual([]);
  });

  test.each([
    [1, 1],
    [6, 2],
  ])('two changes %i minutes apart make %i', async (minutesApart, count) => {
    const { mara, theo, cardId } = await aTeam();
    const shown = await alertsOn(mara);
    await editCard(theo, cardId, { priority: 1 });
    await settled(theo, mara);
    await advance(minutes(minutesApart));

    await editCard(theo, cardId, { priority: 2 });
    await settled(theo, mara);

    expect(shown).toHaveLength(count);
  });

  test('a join is told to the person who was timing', async () => {
    const { mara, theo, cardId } = await aFocusOf('mara');
    const shown = await alertsOn(mara);

    await joinTimer(theo, cardId);

    await expect
      .poll(() => shown)
      .toMatchObject([{ title: 'Theo joined your timer', body: 'Checkout flow' }]);
  });

  test("a co-timer's next cycle is not told as a join", async () => {
    const { mara, theo } = await aSharedFocus();
    await settled(theo, mara);
    await advance(minutes(26));
    const shown = await alertsOn(mara);

    await startNextFocus(theo);
    await settled(theo, mara);

    expect(shown).toEqual([]);
  });
});
