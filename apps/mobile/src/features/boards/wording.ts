import { MINUTE_MS, msBetween, type Column, type Instant } from '@focus/domain';

export const SORT_RULE_LABELS: Record<Column['sortRule'], string> = {
  manual: 'Manual',
  dueDate: 'Due date',
  priority: 'Priority',
};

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
