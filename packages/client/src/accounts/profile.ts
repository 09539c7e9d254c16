import type { User } from '@focus/domain';

import type { Device } from '../device.ts';
import { update } from '../store/edits.ts';
import { query } from '../store/query.ts';
import { findRow } from '../store/rows.ts';

export const profile = () =>
  query({
    key: ['profile'],
    watch: { users: true },
    read: ({ db, userId }) => findRow(db, 'users', userId),
  });

export function editProfile(
  device: Device,
  fields: Partial<Pick<User, 'displayName' | 'timeZone'>>,
) {
  return device.change('Edit profile', ({ userId }) => [update('users', userId, fields)]);
}
