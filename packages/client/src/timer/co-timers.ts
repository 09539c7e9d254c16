import { query, type Reader, type ResultOf } from '../store/query.ts';

/** The other people who are timing a card of any board. They are few, so all cards share this. */
export const coTimers = () =>
  query({
    key: ['coTimers'],
    watch: { timings: true, members: true },
    read: ({ db, userId }) =>
      db
        .selectFrom('timings')
        .innerJoin('members', (join) =>
          join
            .onRef('members.boardId', '=', 'timings.boardId')
            .onRef('members.userId', '=', 'timings.userId'),
        )
        .selectAll('timings')
        .select('members.displayName')
        .where('timings.userId', '!=', userId)
        .orderBy('timings.startedAt')
        .execute(),
  });

export type CoTimer = ResultOf<typeof coTimers>[number];

export async function readCoTimersOn(reader: Reader, cardId: string): Promise<CoTimer[]> {
  return (await coTimers().read(reader)).filter((timing) => timing.cardId === cardId);
}
