import type { Client } from './records.ts';

export const CLIENT_DEFAULTS = {
  billingEmail: null,
  address: '',
  country: null,
  taxId: '',
  currency: 'USD',
  defaultRate: '0',
  incrementMin: 0,
  taxKind: 'standard',
  taxPct: '0',
  paymentTermsDays: 14,
  archivedAt: null,
} satisfies Partial<Client>;

export function newClient(
  fields: Pick<Client, 'id' | 'workspaceId' | 'name'> & Partial<Client>,
): Client {
  return { ...CLIENT_DEFAULTS, ...fields, name: fields.name.trim() };
}

/** A business has no name until its first invoice asks for one. */
export function businessLabel(businessName: string, firstOwnerName: string): string {
  return businessName || `${firstOwnerName}’s business`;
}
