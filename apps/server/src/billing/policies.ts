import { personRateId, type ProjectTerms } from '@focus/domain';

import { invalid, notAllowed } from '../http/refusal.ts';
import type { Policies, WriteContext } from '../sync/policy.ts';
import { requireInWorkspace, requireOwner } from './ownership.ts';

const byOwners = (context: WriteContext, row: { workspaceId: string }) =>
  requireOwner(context, row.workspaceId);

const checkClient = ({ db }: WriteContext, terms: ProjectTerms) =>
  requireInWorkspace(db, terms.workspaceId, { table: 'clients', id: terms.clientId });

export const billingPolicies: Policies = {
  projects: {
    authorize: byOwners,
    create: (_context, project) => project,
    update: { fields: ['name', 'color', 'isBillable', 'archivedAt'] },
  },

  project_terms: {
    authorize: byOwners,
    async create(context, terms) {
      await requireInWorkspace(context.db, terms.workspaceId, { table: 'projects', id: terms.id });
      await checkClient(context, terms);
      return terms;
    },
    update: {
      fields: ['clientId', 'hourlyRate'],
      check: (context, _before, after) => checkClient(context, after),
    },
  },

  person_rates: {
    authorize: byOwners,
    async create({ db }, rate) {
      if (rate.id !== personRateId(rate.projectId, rate.userId)) {
        throw invalid('A person has one rate on a project.');
      }
      await requireInWorkspace(db, rate.workspaceId, { table: 'projects', id: rate.projectId });
      return rate;
    },
    update: { fields: ['hourlyRate'] },
  },

  clients: {
    authorize: byOwners,
    create: (_context, client) => client,
    update: {
      fields: [
        'name',
        'billingEmail',
        'address',
        'country',
        'taxId',
        'currency',
        'defaultRate',
        'incrementMin',
        'taxKind',
        'taxPct',
        'paymentTermsDays',
        'archivedAt',
      ],
    },
  },

  workspaces: {
    authorize: (context, workspace) => requireOwner(context, workspace.id),
    update: {
      fields: [
        'timeZone',
        'businessName',
        'tagline',
        'email',
        'address',
        'country',
        'taxId',
        'paymentInstructions',
        'invoiceNotes',
        'logo',
        'invoicePrefix',
        'nextInvoiceNumber',
        'isNumberConfirmed',
      ],
      check(_context, before, after) {
        if (before.isNumberConfirmed && !after.isNumberConfirmed) {
          throw notAllowed('Only restoring a backup puts the next invoice number in doubt.');
        }
      },
    },
  },
};
