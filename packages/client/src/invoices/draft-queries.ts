import { boundsOf, dayOf, periodOf, priceDraft, type Draft } from '@focus/domain';

import { query, rowsWhere, type ResultOf } from '../store/query.ts';
import { findRow } from '../store/rows.ts';
import type { Db } from '../store/schema.ts';
import { PRICED_TIME_TABLES } from './line-lengths.ts';
import { unbilledSessions, unbilledWithRates } from './unbilled-time.ts';

export type DraftView = NonNullable<ResultOf<typeof draftById>>;

const DRAFT_SOURCES = { ...PRICED_TIME_TABLES, projects: true, workspaces: true } as const;

export const draftById = (draftId: string) =>
  query({
    key: ['draftById', draftId],
    watch: { ...DRAFT_SOURCES, drafts: rowsWhere((draft) => draft.id === draftId) },
    async read({ db }) {
      const draft = await findRow(db, 'drafts', draftId);
      const full = draft && (await readFullDraft(db, draft));
      if (!full) return null;

      return { ...full, earlier: await readEarlierTime(db, full.draft, full.workspace.timeZone) };
    },
  });

/** Newest first. */
export const draftList = () =>
  query({
    key: ['draftList'],
    watch: { ...DRAFT_SOURCES, drafts: true },
    async read({ db }) {
      const drafts = await db
        .selectFrom('drafts')
        .selectAll()
        .orderBy('createdAt', 'desc')
        .execute();
      const full = await Promise.all(drafts.map((draft) => readFullDraft(db, draft)));

      return full
        .filter((item) => item !== null)
        .map(({ draft, client, priced }) => ({
          id: draft.id,
          status: 'draft' as const,
          clientName: client.name,
          period: periodOf(draft),
          currency: priced.currency,
          total: priced.total,
        }));
    },
  });

async function readFullDraft(db: Db, draft: Draft) {
  const client = await findRow(db, 'clients', draft.clientId);
  const workspace = await db
    .selectFrom('workspaces')
    .select(['id', 'businessName', 'timeZone', 'isNumberConfirmed'])
    .where('id', '=', draft.workspaceId)
    .executeTakeFirst();
  if (!client || !workspace) return null;

  const { start, end } = boundsOf(periodOf(draft), workspace.timeZone);
  const work = await unbilledWithRates(db, { clientId: client.id })
    .innerJoin('projects', 'projects.id', 'sessions.projectId')
    .select(['sessions.id', 'sessions.userId', 'sessions.projectId'])
    .select(['cardId', 'task', 'start', 'durationSec', 'projects.name as projectName'])
    .where('start', '>=', start)
    .where('start', '<', end)
    .orderBy('start')
    .orderBy('sessions.id')
    .execute();

  return { draft, client, workspace, priced: priceDraft(draft, client, work) };
}

/** The client's unbilled time from before the draft's period, if there is any. */
async function readEarlierTime(db: Db, draft: Draft, timeZone: string) {
  const { first, durationSec } = await unbilledSessions(db, { clientId: draft.clientId })
    .select(({ fn }) => [
      fn.min<string | null>('start').as('first'),
      fn.sum<number>('durationSec').as('durationSec'),
    ])
    .where('start', '<', boundsOf(periodOf(draft), timeZone).start)
    .executeTakeFirstOrThrow();

  return first === null ? null : { firstDay: dayOf(first, timeZone), durationSec };
}
