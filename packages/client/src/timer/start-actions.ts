import {
  InputError,
  planJoining,
  planPomodoro,
  runStateAt,
  STOPWATCH_PLAN,
  type Instant,
  type Run,
  type RunPlan,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { create } from '../store/edits.ts';
import type { Reader } from '../store/query.ts';
import { findRow, requireRow } from '../store/rows.ts';
import { readCoTimersOn } from './co-timers.ts';
import { latestRunLog, stampAfter } from './run-logs.ts';

type Work = Omit<Run, keyof RunPlan | 'id' | 'startedAt' | 'isSettled'>;

/** Starts the first cycle on a card. Any start ends the person's previous run, so ask first. */
export function startFocus(device: Device, cardId: string): Promise<void> {
  return startOnCard(device, cardId, (reader) => planOwnCycle(reader, 1));
}

export function startStopwatch(device: Device, cardId: string): Promise<void> {
  return startOnCard(device, cardId, () => STOPWATCH_PLAN);
}

/** Starts a run of the person's own, with the time that a teammate on the card has left. */
export function joinTimer(device: Device, cardId: string): Promise<void> {
  return startOnCard(device, cardId, async (reader, startedAt) => {
    const plan = planJoining(await readCoTimersOn(reader, cardId), startedAt);
    if (!plan) throw new InputError('That focus is over. Start your own, or join the next one.');
    return plan;
  });
}

/** Starts the next cycle, during a break or after it. It joins a co-timer who is already in theirs. */
export async function startNextFocus(device: Device): Promise<void> {
  await device.change('Start focus', async (reader) => {
    const log = await latestRunLog(reader.db);
    if (!log || runStateAt(log, device.now()).phase === 'focus') return [];

    const { cardId, cycle } = log.run;
    const startedAt = stampAfter(log, device.now());
    const plan =
      planJoining(await readCoTimersOn(reader, cardId), startedAt) ??
      (await planOwnCycle(reader, cycle + 1));

    // Since the last cycle the card can have got another title or project, or have gone.
    const hasCard = await findRow(reader.db, 'cards', cardId);
    const work = hasCard ? await workOn(reader, cardId) : log.run;
    return [create('runs', { ...work, ...plan, id: device.newId(), startedAt, isSettled: false })];
  });
  await device.timer.refresh();
}

async function startOnCard(
  device: Device,
  cardId: string,
  makePlan: (reader: Reader, startedAt: Instant) => RunPlan | Promise<RunPlan>,
): Promise<void> {
  await device.change('Start timer', async (reader) => {
    const work = await workOn(reader, cardId);
    const startedAt = stampAfter(await latestRunLog(reader.db), device.now());
    const plan = await makePlan(reader, startedAt);
    return [create('runs', { ...work, ...plan, id: device.newId(), startedAt, isSettled: false })];
  });
  await device.timer.refresh();
}

async function planOwnCycle({ db, userId }: Reader, cycle: number): Promise<RunPlan> {
  return planPomodoro(await requireRow(db, 'timer_settings', userId), cycle);
}

async function workOn({ db, userId }: Reader, cardId: string): Promise<Work> {
  const card = await requireRow(db, 'cards', cardId);
  const board = await requireRow(db, 'boards', card.boardId);
  const project = await findRow(db, 'projects', board.projectId);

  return {
    userId,
    workspaceId: board.workspaceId,
    projectId: board.projectId,
    boardId: board.id,
    cardId,
    task: card.title,
    isBillable: project?.isBillable ?? true,
  };
}
