import {
  addMs,
  isActive,
  laterOf,
  planPomodoro,
  runStateAt,
  type Instant,
  type RunAction,
  type RunLog,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { create } from '../store/edits.ts';
import { findRow, requireRow } from '../store/rows.ts';
import { latestRunLog } from './run-logs.ts';

/** Starts the first cycle on a card. It ends the person's previous run, so ask first. */
export async function startFocus(device: Device, cardId: string): Promise<void> {
  await device.change('Start focus', async ({ db, userId }) => {
    const card = await requireRow(db, 'cards', cardId);
    const board = await requireRow(db, 'boards', card.boardId);
    const project = await findRow(db, 'projects', board.projectId);
    const settings = await requireRow(db, 'timer_settings', userId);

    return [
      create('runs', {
        id: device.newId(),
        userId,
        workspaceId: board.workspaceId,
        projectId: board.projectId,
        boardId: board.id,
        cardId,
        task: card.title,
        isBillable: project?.isBillable ?? true,
        startedAt: stampAfter(await latestRunLog(db), device.now()),
        isSettled: false,
        ...planPomodoro(settings, 1),
      }),
    ];
  });
  await device.timer.refresh();
}

/** Starts the next cycle on the same task, during a break or after it. */
export async function startNextFocus(device: Device): Promise<void> {
  await device.change('Start focus', async ({ db, userId }) => {
    const log = await latestRunLog(db);
    if (!log || runStateAt(log, device.now()).phase === 'focus') return [];

    const settings = await requireRow(db, 'timer_settings', userId);
    return [
      create('runs', {
        ...log.run,
        id: device.newId(),
        startedAt: stampAfter(log, device.now()),
        isSettled: false,
        ...planPomodoro(settings, log.run.cycle + 1),
      }),
    ];
  });
  await device.timer.refresh();
}

export const pauseTimer = (device: Device) => act(device, 'pause', 'Pause timer');
export const resumeTimer = (device: Device) => act(device, 'resume', 'Resume timer');
export const stopTimer = (device: Device) => act(device, 'stop', 'Stop timer');

async function act(device: Device, kind: RunAction['kind'], label: string): Promise<void> {
  await device.change(label, async ({ db, userId }) => {
    const log = await latestRunLog(db);
    if (!log || !isActive(runStateAt(log, device.now()))) return [];

    const at = stampAfter(log, device.now());
    return [create('run_actions', { id: device.newId(), userId, runId: log.run.id, kind, at })];
  });
  await device.timer.refresh();
}

/** After whatever it follows, even when that came from a device whose clock is ahead. */
function stampAfter(log: RunLog | undefined, now: Instant): Instant {
  if (!log) return now;
  return laterOf(now, addMs(log.actions.at(-1)?.at ?? log.run.startedAt, 1));
}
