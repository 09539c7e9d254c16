import type { TimerSettings } from '@focus/domain';

import type { Device } from '../device.ts';
import { update } from '../store/edits.ts';
import { query } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

export const timerSettings = () =>
  query({
    key: ['timerSettings'],
    watch: { timer_settings: true },
    read: ({ db, userId }) => findRow(db, 'timer_settings', userId),
  });

export function editTimerSettings(device: Device, fields: Partial<Omit<TimerSettings, 'id'>>) {
  return device.change('Change timer lengths', ({ userId }) => [
    update('timer_settings', userId, fields),
  ]);
}
