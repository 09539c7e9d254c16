import type { InvoiceStatus } from '@focus/domain';

import type { Tone } from '../../ui/tokens';

export type Status = InvoiceStatus | 'draft';

export const STATUS_TAGS: Record<Status, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

export const STATUS_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'sent', label: 'Sent' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number]['value'];

/** An overdue invoice is still a sent one. */
export function passesFilter(status: Status, filter: StatusFilter): boolean {
  return filter === 'all' || filter === status || (filter === 'sent' && status === 'overdue');
}
