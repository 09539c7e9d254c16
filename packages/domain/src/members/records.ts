import { Email, Id, Instant, Name, type } from '../fields.ts';
import { derivedId } from '../sync/derived-id.ts';
import { syncedTable } from '../sync/synced-table.ts';

export const Member = type({
  id: Id,
  boardId: Id,
  userId: Id,
  role: "'admin' | 'member'",
  displayName: Name,
  email: Email,
  joinedAt: Instant,
});
export type Member = typeof Member.infer;

export const memberId = (boardId: string, userId: string) => derivedId('member', boardId, userId);

export const memberTables = {
  members: syncedTable(Member, { scope: ['board', 'boardId'] }),
};
