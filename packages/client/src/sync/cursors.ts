import type { Versions } from '@focus/domain';

import type { Db } from '../store/schema.ts';

/** The version up to which the device holds each scope. */
export async function readCursors(db: Db): Promise<Versions> {
  const cursors = await db.selectFrom('cursors').selectAll().execute();
  return Object.fromEntries(cursors.map(({ scope, version }) => [scope, version]));
}

export function isBehind(cursors: Versions, readable: Versions): boolean {
  return (
    Object.entries(readable).some(([scope, version]) => version > (cursors[scope] ?? 0)) ||
    Object.keys(cursors).some((scope) => !(scope in readable))
  );
}

/** By versions, which differ in size, so it moves unevenly. */
export function percentHeld(cursors: Versions, readable: Versions): number {
  const total = (versions: Versions) => Object.values(versions).reduce((sum, one) => sum + one, 0);
  return total(cursors) < total(readable)
    ? Math.floor((100 * total(cursors)) / total(readable))
    : 100;
}
