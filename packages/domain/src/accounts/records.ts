import { Email, Id, Instant, Name, TimeZone, type } from '../fields.ts';
import { syncedTable } from '../sync/synced-table.ts';

export const User = type({
  id: Id,
  email: Email,
  displayName: Name,
  timeZone: TimeZone,
  createdAt: Instant,
});
export type User = typeof User.infer;

export const accountTables = {
  users: syncedTable(User, { scope: ['user', 'id'] }),
};
