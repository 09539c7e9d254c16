import type { HealthGoals } from '@focus/domain';

import type { Device } from '../device.ts';
import { update } from '../store/edits.ts';
import { query } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

export const healthGoals = () =>
  query({
    key: ['healthGoals'],
    watch: { health_goals: true },
    read: ({ db, userId }) => findRow(db, 'health_goals', userId),
  });

export function editHealthGoals(device: Device, goals: Partial<HealthGoals>) {
  return device.change('Change health goals', ({ userId }) => [
    update('health_goals', userId, goals),
  ]);
}
