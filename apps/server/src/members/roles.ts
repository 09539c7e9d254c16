import type { Db } from '../db/connect.ts';
import { notAllowed } from '../http/refusal.ts';

interface Who {
  db: Db;
  userId: string;
}

export async function roleOn({ db, userId }: Who, boardId: string) {
  const member = await db
    .selectFrom('members')
    .select('role')
    .where('boardId', '=', boardId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member?.role;
}

export async function requireMember(who: Who, boardId: string): Promise<void> {
  if (!(await roleOn(who, boardId))) throw notAllowed('You are not on this board.');
}

export async function requireAdmin(who: Who, boardId: string): Promise<void> {
  if ((await roleOn(who, boardId)) !== 'admin') throw notAllowed('Only a board admin can do that.');
}

export async function hasAdmin({ db }: { db: Db }, boardId: string): Promise<boolean> {
  const admin = await db
    .selectFrom('members')
    .select('id')
    .where('boardId', '=', boardId)
    .where('role', '=', 'admin')
    .executeTakeFirst();
  return admin !== undefined;
}
