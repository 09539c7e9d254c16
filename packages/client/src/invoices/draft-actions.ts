import {
  dayOf,
  DayRange,
  DraftContent,
  InputError,
  periodBetween,
  problemWith,
  type Client,
  type Draft,
  type Instant,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { create, remove, update } from '../store/edits.ts';
import { requireRow } from '../store/rows.ts';
import type { Db } from '../store/schema.ts';
import { unbilledSessions } from './unbilled-time.ts';

type DraftDetails = Pick<
  Draft,
  'dueDate' | 'reference' | 'notes' | 'taxKind' | 'taxPct' | 'taxReason' | 'hasTimeList'
>;

/** A new draft for the client's unbilled time. */
export async function createDraft(device: Device, clientId: string): Promise<string> {
  const { db } = device.store;
  const client = await requireRow(db, 'clients', clientId);
  const workspace = await requireRow(db, 'workspaces', client.workspaceId);
  const period = await periodToBill(db, clientId, device.now());

  return createDraftFrom(device, {
    ...termsOf(client),
    workspaceId: workspace.id,
    periodFrom: period.from,
    periodTo: period.to,
    reference: '',
    notes: workspace.invoiceNotes,
    hasTimeList: false,
    manualLines: [],
    rewordedTasks: [],
    leftOutTasks: [],
  });
}

/** The draft that already covers the client's unbilled time, or else a new one. */
export async function billClient(device: Device, clientId: string): Promise<string> {
  const { db } = device.store;
  const period = await periodToBill(db, clientId, device.now());

  const covering = await db
    .selectFrom('drafts')
    .select('id')
    .where('clientId', '=', clientId)
    .where('periodFrom', '<=', period.from)
    .where('periodTo', '>=', period.to)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return covering?.id ?? createDraft(device, clientId);
}

/** A new draft with the content of a void invoice, or of a draft that was deleted. */
export async function createDraftFrom(
  device: Device,
  source: DraftContent & { workspaceId: string },
  dueDate: Draft['dueDate'] = null,
): Promise<string> {
  const id = device.newId();
  const content = DraftContent.onUndeclaredKey('delete').assert(source);
  const { workspaceId } = source;

  await device.change('Add draft invoice', [
    create('drafts', { ...content, id, workspaceId, dueDate, createdAt: device.now() }),
  ]);
  return id;
}

export function editDraft(device: Device, draftId: string, fields: Partial<DraftDetails>) {
  return device.change('Edit draft invoice', [update('drafts', draftId, fields)]);
}

export function setDraftPeriod(device: Device, draftId: string, period: DayRange) {
  return device.change('Edit draft invoice', () => {
    const problem = problemWith(DayRange, period);
    if (problem) throw new InputError(problem);
    return [update('drafts', draftId, { periodFrom: period.from, periodTo: period.to })];
  });
}

/** Another client brings its own tax. */
export function setDraftClient(device: Device, draftId: string, clientId: string) {
  return device.change('Edit draft invoice', async ({ db }) => {
    if ((await requireRow(db, 'drafts', draftId)).clientId === clientId) return [];
    return [update('drafts', draftId, termsOf(await requireRow(db, 'clients', clientId)))];
  });
}

export function deleteDraft(device: Device, draftId: string): Promise<void> {
  return device.change('Delete draft invoice', [remove('drafts', draftId)]);
}

const termsOf = ({ id, taxKind, taxPct }: Client) => ({
  clientId: id,
  taxKind,
  taxPct,
  taxReason: '',
});

/** From the first to the last day of the client's unbilled time. With none, today. */
async function periodToBill(db: Db, clientId: string, now: Instant): Promise<DayRange> {
  const { workspaceId } = await requireRow(db, 'clients', clientId);
  const { timeZone } = await requireRow(db, 'workspaces', workspaceId);

  const { first, last } = await unbilledSessions(db, { clientId })
    .select(({ fn }) => [
      fn.min<Instant | null>('start').as('first'),
      fn.max<Instant | null>('start').as('last'),
    ])
    .executeTakeFirstOrThrow();
  return periodBetween(dayOf(first ?? now, timeZone), dayOf(last ?? now, timeZone));
}
