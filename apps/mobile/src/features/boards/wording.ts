import {
  daysBetween,
  MINUTE_MS,
  msBetween,
  type Column,
  type Day,
  type Instant,
} from '@focus/domain';

import type { Format } from '../../data/use-format';

export const SORT_RULE_LABELS: Record<Column['sortRule'], string> = {
  manual: 'Manual',
  dueDate: 'Due date',
  priority: 'Priority',
};

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const firstName = (displayName: string) => displayName.trim().replace(/\s.*/, '');

/** Today, Tomorrow, 14 Mar, or with the year where it is another. */
export function dueDayName(dueDate: Day, today: Day, format: Format): string {
  const daysLeft = daysBetween(today, dueDate);
  if (daysLeft === 0) return 'Today';
  if (daysLeft === 1) return 'Tomorrow';
  return format.day(dueDate, dueDate.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

export function timeAgo(then: Instant, now: Instant): string {
  const minutes = Math.floor(msBetween(then, now) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);

  if (minutes < 1) return 'now';
  if (hours < 1) return `${minutes}m ago`;
  return hours < 24 ? `${hours}h ago` : `${Math.floor(hours / 24)}d ago`;
}

export function subtaskProgress(subtasks: { doneAt: Instant | null }[]): string {
  return `${subtasks.filter(({ doneAt }) => doneAt).length} of ${subtasks.length}`;
}
