import type { Instant } from '@focus/domain';

export interface MemberServerTables {
  /** Who is or was on one of a project's boards. It outlives the board, as recorded time does. */
  project_access: { userId: string; projectId: string; boardId: string; removedAt: Instant | null };
}
