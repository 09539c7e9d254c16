import { userScope, type TriggerEvent } from '@focus/domain';

import { requireSelf } from '../accounts/policies.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { deleteRows, findRow, isDeleted } from '../sync/rows.ts';

export const triggerPolicies: Policies = {
  health_goals: {
    authorize: (context, goals) => requireSelf(context, goals.id),
    update: { fields: ['sleepHours', 'steps', 'distanceKm', 'activeKcal', 'sitMin'] },
  },

  // The card goes unchecked: a device looks it up only among the cards that it may read.
  triggers: {
    authorize: (context, trigger) => requireSelf(context, trigger.userId),
    create: (_context, trigger) => trigger,
    update: { fields: ['condition', 'cardId', 'isEnabled', 'deviceId', 'lastFiredAt'] },
    async delete(context, { id, userId }) {
      const events = await context.db
        .selectFrom('trigger_events')
        .selectAll()
        .where((where) => where.and({ userId, triggerId: id }))
        .execute();
      await deleteRows(context, 'trigger_events', events);
    },
  },

  // An offline phone can fire a trigger that was deleted elsewhere. Its event is dropped quietly.
  trigger_events: {
    authorize: (context, event) => requireSelf(context, event.userId),
    async create(context, event) {
      const trigger = await findRow(context.db, 'triggers', event.triggerId);
      if (trigger?.userId === event.userId || (await isOrphan(context, event))) return event;
      throw notAllowed('That trigger is not yours.');
    },
    async afterWrite(context, { after: event }) {
      if (event && (await isOrphan(context, event))) {
        await deleteRows(context, 'trigger_events', [event]);
      }
    },
  },
};

function isOrphan({ db }: WriteContext, { triggerId, userId }: TriggerEvent): Promise<boolean> {
  return isDeleted(db, { table: 'triggers', id: triggerId, scope: userScope(userId) });
}
