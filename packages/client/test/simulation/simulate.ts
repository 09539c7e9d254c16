import { InputError } from '@focus/domain';
import { days, seconds } from '@focus/server/test/test-clock';
import { sql } from 'kysely';

import { ApiError, OfflineError } from '../../src/index.ts';
import { rowsOf } from '../test-device.ts';
import { boardSteps } from './board-steps.ts';
import { faultSteps } from './fault-steps.ts';
import { invoiceSteps } from './invoice-steps.ts';
import { emptyHistory } from './model.ts';
import { createRandom } from './random.ts';
import { aTeam } from './team.ts';
import { timeSteps } from './time-steps.ts';

const STEP_COUNT = 30;
const STEPS = { ...boardSteps, ...timeSteps, ...invoiceSteps, ...faultSteps };

/** How much likelier a step is than those not listed. */
const WEIGHTS = {
  ...{ addCard: 2, renameCard: 3, trashCard: 2, purgeCard: 6, invite: 3, removeMember: 3 },
  ...{ startFocus: 6, startStopwatch: 2, joinTimer: 5, pauseTimer: 8, resumeTimer: 6 },
  ...{ stopTimer: 7, endStopwatch: 20, addEntry: 3, editEntry: 4, issue: 12, voidInvoice: 12 },
  ...{ minutesPass: 7, goOffline: 8, goOnline: 12, deliverDelayed: 4, restart: 3 },
};

/** Each seed leans towards some kinds of step, since a rare clash takes several of one kind. */
function weightedStepNames(random) {
  const times = (steps, factor: number) =>
    Object.keys(steps).flatMap((name) => Array(factor * (WEIGHTS[name] ?? 1)).fill(name));

  return [
    ...times(boardSteps, random.pick([0, 2, 8])),
    ...times(timeSteps, random.pick([2, 4])),
    ...times(invoiceSteps, random.pick([1, 4])),
    ...times(faultSteps, 3),
  ];
}

class StepDoesNotApply extends Error {}

function skip(): never {
  throw new StepDoesNotApply();
}

/** What the app would show as a message. Anything else is a fault. */
const isToldToUser = (error) =>
  error instanceof InputError ||
  error instanceof OfflineError ||
  (error instanceof ApiError && error.status < 500);

/** Plays one seed until all is quiet again. It adds a line to `log` for each step. */
export async function simulate(world, seed: number, log: string[]) {
  const random = createRandom(`seed ${seed}`);
  const phones = await aTeam(world, random);
  const play = { world, random, phones, history: emptyHistory(), log };

  for (const { line } of phones) line.spoil();
  const stepNames = weightedStepNames(random);
  let phone = phones[0];
  while (log.length < STEP_COUNT) {
    if (random.chance(0.5)) phone = random.pick(phones);
    await takeStep(play, phone, random.pick(stepNames));
  }

  await comeToRest(play);
  return play;
}

async function takeStep(play, phone, name: string) {
  const { world, random, phones, log } = play;
  const { clock } = world.server;
  clock.set(clock.now() + seconds(random.between(1, 90)));

  const line = `${new Date(clock.now()).toISOString()} phone ${phones.indexOf(phone)} ${name}`;
  try {
    await STEPS[name](turnOn(play, phone));
    log.push(line);
  } catch (error) {
    if (error instanceof StepDoesNotApply) return;
    log.push(`${line}: ${error.message}`);
    if (!isToldToUser(error)) throw error;
  }

  // Otherwise the next step races with whatever this one is still sending.
  if (random.chance(0.8)) await phone.line.quiet();
}

/** What a step works with. It chooses among the rows that its phone shows, as a person would. */
function turnOn(play, phone) {
  const { device, userId } = phone;
  const { db } = device.store;
  const lastChange = () =>
    db.selectFrom('outbox').selectAll().orderBy('sequence', 'desc').limit(1).executeTakeFirst();

  return {
    ...play,
    phone,
    device,
    lastChange,
    skip,
    nowMs: play.world.server.clock.now(),
    text: `Step ${play.log.length}`,
    on: (other) => turnOn(play, other),

    async choose(table, isWanted = (_row) => true) {
      const rows = await db
        .selectFrom(table)
        .selectAll()
        .orderBy(sql`rowid`)
        .execute();
      return play.random.pick(rows.filter(isWanted)) ?? skip();
    },

    async note(kind, facts) {
      const event = { ...facts, userId, changeId: (await lastChange())?.id };
      play.history[kind].push(event);
      return event;
    },
  };
}

/** The faults end, everything is sent, and every timer runs out. */
async function comeToRest({ world, phones, history }) {
  for (const { line } of phones) {
    line.mend();
    line.setOnline(true);
  }
  await Promise.all(
    phones.flatMap(({ device, line }) => [device.sync.now(), line.deliverDelayed()]),
  );
  await world.server.advance(days(3));

  for (const { device } of phones) {
    await device.sync.now();
    await device.timer.refresh();

    const refused = (await rowsOf(device, 'outbox')).filter(({ status }) => status === 'refused');
    for (const { id, reason } of refused) history.refusals.set(id, reason);
  }
}
