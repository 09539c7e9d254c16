import { earlierOf } from '@focus/domain';

import { requireSelf } from '../accounts/policies.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Policies } from '../sync/policy.ts';
import { findRow } from '../sync/rows.ts';
import { requireRightToRecord } from '../time/right-to-record.ts';
import { neighbourOf } from './run-logs.ts';
import { settleRun } from './settle-run.ts';
import { keepServerLength } from './stopwatch-end.ts';
import { announceJoin } from './timings.ts';

export const timerPolicies: Policies = {
  timer_settings: {
    authorize: (context, settings) => requireSelf(context, settings.id),
    update: { fields: ['focusMin', 'shortBreakMin', 'longBreakMin', 'longBreakEvery'] },
  },

  runs: {
    authorize: (context, run) => requireSelf(context, run.userId),
    async create({ db }, run) {
      await requireRightToRecord(db, run);
      return { ...run, isSettled: false };
    },
    async afterWrite(context, { after: run }) {
      if (!run) return;

      const previous = await neighbourOf(context.db, run, 'previous');
      if (previous) await settleRun(context, { userId: run.userId, runId: previous.id });
      await settleRun(context, { userId: run.userId, runId: run.id });
      await announceJoin(context, run, previous?.id);
    },
  },

  run_actions: {
    authorize: (context, action) => requireSelf(context, action.userId),
    async create({ db, now }, action) {
      const run = await findRow(db, 'runs', action.runId);
      if (run?.userId !== action.userId) throw notAllowed('That timer is not yours.');
      if (action.kind !== 'end') return action;

      if (run.mode !== 'stopwatch') throw notAllowed('Only a stopwatch can be given its end.');
      return { ...action, at: earlierOf(action.at, now) };
    },
    async afterWrite(context, { after: action }) {
      if (!action) return;

      await settleRun(context, action);
      if (action.kind === 'end') await keepServerLength(context, action.runId);
    },
  },
};
