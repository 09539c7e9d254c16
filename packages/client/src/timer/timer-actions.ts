import { runStateAt, type RunState, type TimerControl } from '@focus/domain';

import type { Device } from '../device.ts';
import { create } from '../store/edits.ts';
import { latestRunLog, stampAfter } from './run-logs.ts';
import { startNextFocus } from './start-actions.ts';

/**
 * When each action can matter. A second pause or resume still counts: another device may have
 * done the opposite in between, unseen.
 */
const APPLIES_WHILE: Record<'pause' | 'resume' | 'stop', RunState['status'][]> = {
  pause: ['running', 'paused'],
  resume: ['running', 'paused'],
  stop: ['running', 'paused', 'finished'],
};

export const pauseTimer = (device: Device) => act(device, 'pause', 'Pause timer');
export const resumeTimer = (device: Device) => act(device, 'resume', 'Resume timer');
export const stopTimer = (device: Device) => act(device, 'stop', 'Stop timer');

const CONTROLS = {
  pause: pauseTimer,
  resume: resumeTimer,
  stop: stopTimer,
  skipBreak: startNextFocus,
  nextFocus: startNextFocus,
};

/** Does what a button on a screen or in a notification says. */
export const controlTimer = (device: Device, control: TimerControl) => CONTROLS[control](device);

async function act(device: Device, kind: keyof typeof APPLIES_WHILE, label: string): Promise<void> {
  await device.change(label, async ({ db, userId }) => {
    const log = await latestRunLog(db);
    if (!log || !APPLIES_WHILE[kind].includes(runStateAt(log, device.now()).status)) return [];

    const at = stampAfter(log, device.now());
    return [create('run_actions', { id: device.newId(), userId, runId: log.run.id, kind, at })];
  });
  await device.timer.refresh();
}
