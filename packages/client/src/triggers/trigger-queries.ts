import type { HealthCondition, Trigger } from '@focus/domain';

import { query } from '../store/query.ts';

export interface ListedTrigger extends Trigger {
  /** Null where it opens the brief, and where its card is gone. */
  cardTitle: string | null;
  /** Its card is in the Trash, deleted, or on a board that is no longer shared. */
  isCardGone: boolean;
}

export type HealthTrigger = ListedTrigger & { condition: HealthCondition };

export function isHealthTrigger(trigger: ListedTrigger): trigger is HealthTrigger {
  return trigger.condition.type !== 'timeOfDay';
}

export const triggerList = () =>
  query<ListedTrigger[]>({
    key: ['triggerList'],
    watch: {
      triggers: true,
      cards: ({ before, after }) =>
        before?.title !== after?.title || before?.deletedAt !== after?.deletedAt,
    },
    async read({ db }) {
      const triggers = await db
        .selectFrom('triggers')
        .leftJoin('cards', (join) =>
          join.onRef('cards.id', '=', 'triggers.cardId').on('cards.deletedAt', 'is', null),
        )
        .selectAll('triggers')
        .select('cards.title as cardTitle')
        .orderBy('triggers.createdAt')
        .orderBy('triggers.id')
        .execute();

      return triggers.map((trigger) => ({
        ...trigger,
        isCardGone: trigger.cardId !== null && trigger.cardTitle === null,
      }));
    },
  });
