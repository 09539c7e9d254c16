import type { Member } from './records.ts';

export const BOARD_NEEDS_AN_ADMIN = 'A board needs an admin. Make someone else an admin first.';

/** The only admin can neither step down nor leave. */
export function isOnlyAdmin(members: Pick<Member, 'userId' | 'role'>[], userId: string): boolean {
  const admins = members.filter((member) => member.role === 'admin');
  return admins.length === 1 && admins[0]?.userId === userId;
}
