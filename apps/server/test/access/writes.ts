import { randomUUID } from 'node:crypto';

import { personRateId } from '@focus/domain';

import { creating, deleting, updating } from '../api-person.ts';
import { TEST_START } from '../test-clock.ts';
import { subjectOf } from './chart.ts';

/** An edit for each table that is sound in itself, so that only a permission can refuse it. */
const EDITS = {
  users: { displayName: 'Other' },
  timer_settings: { focusMin: 50 },
  runs: { isBillable: false },
  run_actions: { kind: 'stop' },
  health_goals: { steps: 500 },
  triggers: { isEnabled: false },
  trigger_events: { isMet: false },
  received_invitations: { role: 'admin' },
  boards: { name: 'Other' },
  columns: { sortRule: 'priority' },
  cards: { title: 'Other' },
  subtasks: { title: 'Other' },
  members: { role: 'admin' },
  'members, the admin’s': { role: 'member' },
  board_invitations: { role: 'admin' },
  card_totals: { totalSec: 1 },
  timings: { cycle: 2 },
  projects: { name: 'Other' },
  sessions: { note: 'Other' },
  people: { displayName: 'Other' },
  workspaces: { paymentInstructions: 'Other' },
  owners: { displayName: 'Other' },
  owner_invitations: { email: 'other@focus.example' },
  clients: { name: 'Other' },
  project_terms: { hourlyRate: '1' },
  person_rates: { hourlyRate: '1' },
  drafts: { reference: 'Other' },
  invoices: { total: '1' },
  payments: { amount: '1' },
  deliveries: { state: 'sent' },
  imports: { isFinished: true },
};

/** A project has one set of terms, and one rate for a person, so new ones need another project. */
function anotherLike(table, row, { ownProjectId, spareProjectId }) {
  const spare = (projectId) => (projectId === ownProjectId ? spareProjectId : projectId);

  if (table === 'project_terms') return { ...row, id: spare(row.id) };
  if (table !== 'person_rates') return { ...row, id: randomUUID() };

  const projectId = spare(row.projectId);
  return { ...row, projectId, id: personRateId(projectId, row.userId) };
}

/** The writes that add a row like the one that a chart names, change it and delete it. */
export function writesOn({ rows, spareProject }, name: string, row = rows[name]) {
  const table = subjectOf(name);
  const projectIds = { ownProjectId: rows.projects.id, spareProjectId: spareProject.id };
  const trashing = table === 'cards' ? [updating(table, row, { deletedAt: TEST_START })] : [];

  return {
    create: [creating(table, anotherLike(table, row, projectIds))],
    update: [updating(table, row, EDITS[name] ?? EDITS[table])],
    delete: [...trashing, deleting(table, row)],
  };
}
