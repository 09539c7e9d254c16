import type { ProjectTerms } from '@focus/domain';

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
      ],
    },
  },
};
