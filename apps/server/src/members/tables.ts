import type { Instant } from '@focus/domain';

export const INVITATION_TABLES = ['owner_invitations', 'board_invitations'] as const;
export type InvitationTable = (typeof INVITATION_TABLES)[number];

export interface MemberServerTables {
  /**
   * Who is or was on one of a project's boards, or was an owner of its workspace. `teamId` names
   * that board or workspace. A row outlives its board, as recorded time does.
   */
  project_access: { userId: string; projectId: string; teamId: string; removedAt: Instant | null };
}
